import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type Filters, NO_FILTERS} from '../../../domain/history/filters';
import {mirrorChanged} from '../../core/mirrors';
import type {RecordsSnapshot} from '../../services/storage';

/** What the user has chosen to look at. Days are `YYYY-MM-DD`. */
export interface Browsing {
  filters: Filters;
  pickedDay: string | null;
  /** A day of the calendar's page. Null follows today. */
  pageDay: string | null;
  /** The calendar shows one week. */
  folded: boolean;
}

const initialState: Browsing = {
  filters: NO_FILTERS,
  pickedDay: null,
  pageDay: null,
  folded: false,
};

export const workoutsSlice = createSlice({
  name: 'browsing',
  initialState,
  reducers: {
    filtersChanged(browsing, {payload}: PayloadAction<Partial<Filters>>) {
      Object.assign(browsing.filters, payload);
      if (payload.dates) {
        browsing.pickedDay = null;
        browsing.pageDay = null;
      }
    },
    dayPicked(browsing, {payload: day}: PayloadAction<string | null>) {
      browsing.pickedDay = day;
      browsing.pageDay = day ?? browsing.pageDay;
    },
    pageTurned(browsing, {payload: day}: PayloadAction<string | null>) {
      browsing.pickedDay = null;
      browsing.pageDay = day;
    },
    foldToggled(browsing) {
      browsing.folded = !browsing.folded;
    },
    allCleared: ({folded}) => ({...initialState, folded}),
  },
  // Another account's records are opening, and the filters name this one's.
  extraReducers: builder =>
    builder.addCase(
      mirrorChanged<RecordsSnapshot>('records'),
      (browsing, {payload}) =>
        payload.value.loaded === 'nothing' ? initialState : browsing,
    ),
  selectors: {selectBrowsing: browsing => browsing},
});

export const {selectBrowsing} = workoutsSlice.selectors;
