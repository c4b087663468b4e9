import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DecimalMark} from '../../services/export';

export interface ExportOptions {
  intermediates: boolean;
  /** Null follows the device's locale. */
  decimalMark: DecimalMark | null;
}

const initialState: ExportOptions = {intermediates: false, decimalMark: null};

export const exportSlice = createSlice({
  name: 'exportOptions',
  initialState,
  reducers: {
    exportOptionsChanged(
      options,
      {payload}: PayloadAction<Partial<ExportOptions>>,
    ) {
      Object.assign(options, payload);
    },
  },
  selectors: {selectExportOptions: options => options},
});

export const {exportOptionsChanged} = exportSlice.actions;
export const {selectExportOptions} = exportSlice.selectors;
