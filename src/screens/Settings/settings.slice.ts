import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Settings} from '../../../domain/model';
import {DEFAULT_SETTINGS} from '../../../domain/model';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(settings, {payload}: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
  },
  selectors: {selectSettings: settings => settings},
});

export const {settingsChanged} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;
