import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface StorageBanner {
  /** The `unreadableCount` at which the user hid the banner. A higher one shows it again. */
  dismissedUnreadableCount: number;
}

const initialState: StorageBanner = {dismissedUnreadableCount: 0};

export const storageBannerSlice = createSlice({
  name: 'storageBanner',
  initialState,
  reducers: {
    unreadableWarningDismissed(banner, {payload}: PayloadAction<number>) {
      banner.dismissedUnreadableCount = payload;
    },
  },
  selectors: {
    selectDismissedUnreadableCount: banner => banner.dismissedUnreadableCount,
  },
});

export const {unreadableWarningDismissed} = storageBannerSlice.actions;
export const {selectDismissedUnreadableCount} = storageBannerSlice.selectors;
