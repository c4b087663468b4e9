import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Sport} from '../../../domain/model';

/** How the user last set a session up. An id may name a record that has gone since. */
export interface Setup {
  sport: Sport | null;
  exerciseId: string | null;
  who: 'athlete' | 'team' | null;
  athleteId: string | null;
  teamId: string | null;
  voice: boolean;
  /** The athletes who keep their tile in full screen, until the next Start. */
  pinnedIds: string[];
}

const initialState: Setup = {
  sport: null,
  exerciseId: null,
  who: null,
  athleteId: null,
  teamId: null,
  voice: false,
  pinnedIds: [],
};

export const setupSlice = createSlice({
  name: 'setup',
  initialState,
  reducers: {
    setupChanged(setup, {payload}: PayloadAction<Partial<Setup>>) {
      Object.assign(setup, payload);
    },
  },
  selectors: {selectSetup: setup => setup},
});

export const {setupChanged} = setupSlice.actions;
export const {selectSetup} = setupSlice.selectors;
