import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DecimalCount } from '../domain/settings';

/** `value` is the integer on the beads; `decimalCount` only places the point. */
export type FreeformState = { value: number; decimalCount: DecimalCount };

const initialState: FreeformState = { value: 0, decimalCount: 0 };

export const freeformSlice = createSlice({
  name: 'freeform',
  initialState,
  reducers: {
    setFreeformValue(freeform, action: PayloadAction<number>) {
      freeform.value = action.payload;
    },
    setFreeformDecimalCount(freeform, action: PayloadAction<DecimalCount>) {
      freeform.decimalCount = action.payload;
    },
  },
  selectors: { selectFreeform: freeform => freeform },
});

export const { setFreeformValue, setFreeformDecimalCount } =
  freeformSlice.actions;
export const { selectFreeform } = freeformSlice.selectors;
