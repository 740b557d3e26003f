import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_SETUPS,
  type SessionMode,
  type SessionSetup,
} from '../domain/sessions/setup';

export const setupSlice = createSlice({
  name: 'setup',
  initialState: DEFAULT_SETUPS,
  reducers: {
    saveSetup(
      setups,
      { payload }: PayloadAction<{ mode: SessionMode; setup: SessionSetup }>,
    ) {
      setups[payload.mode] = payload.setup;
    },
  },
  selectors: { selectSetup: (setups, mode: SessionMode) => setups[mode] },
});

export const { saveSetup } = setupSlice.actions;
export const { selectSetup } = setupSlice.selectors;
