import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Clock } from '../services/types';
import type { RootState } from './rootReducer';

export type ThunkServices = {
  clock: Clock;
  resetStorage(): Promise<boolean>;
};

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;
