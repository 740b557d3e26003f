import {
  combineSlices,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { getCapacity } from '../domain/abacus/digits';
import { badgesSlice } from './badgesSlice';
import { bestSlice } from './bestSlice';
import { freeformSlice } from './freeformSlice';
import { lessonsSlice } from './lessonsSlice';
import { sessionsSlice } from './sessionsSlice';
import { settingsSlice } from './settingsSlice';
import { setupSlice } from './setupSlice';

const reduceSlices = combineSlices(
  settingsSlice,
  lessonsSlice,
  sessionsSlice,
  badgesSlice,
  bestSlice,
  freeformSlice,
  setupSlice,
);

/** Each top-level field is stored under the storage key of the same name. */
export type RootState = ReturnType<typeof reduceSlices>;

export const INITIAL_STATE = reduceSlices(undefined, { type: 'initialize' });

export const replaceProgress = createAction<RootState>('replaceProgress');

/** Reduces the slices, then applies the rules that span more than one. */
export function reduceRootState(
  state = INITIAL_STATE,
  action: UnknownAction,
): RootState {
  const nextState = replaceProgress.match(action)
    ? { ...action.payload, settings: state.settings }
    : reduceSlices(state, action);

  const { settings, freeform } = nextState;
  const mustClearFreeform =
    settings.columnCount !== state.settings.columnCount ||
    freeform.value > getCapacity(settings.columnCount);
  return mustClearFreeform && freeform.value !== 0
    ? { ...nextState, freeform: { ...freeform, value: 0 } }
    : nextState;
}
