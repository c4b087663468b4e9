import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';

/** How far this device's user has been shown around. */
export interface Guide {
  onboarded: boolean;
  tutorial: 'offered' | 'running' | 'over';
  /** The tips before this index have been passed. */
  nextTip: number;
}

const initialState: Guide = {onboarded: false, tutorial: 'offered', nextTip: 0};

export const guideSlice = createSlice({
  name: 'guide',
  initialState,
  reducers: {
    onboardingLeft(guide) {
      guide.onboarded = true;
    },
    tutorialStarted(guide) {
      guide.tutorial = 'running';
      guide.nextTip = 0;
    },
    tipPassed(guide, {payload: index}: PayloadAction<number>) {
      guide.nextTip = index + 1;
    },
    tutorialEnded(guide) {
      guide.tutorial = 'over';
    },
  },
  selectors: {selectGuide: guide => guide},
});

export const {onboardingLeft, tutorialStarted, tipPassed, tutorialEnded} =
  guideSlice.actions;
export const {selectGuide} = guideSlice.selectors;
