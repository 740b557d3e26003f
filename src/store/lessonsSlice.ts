import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LessonHistory } from '../domain/progress/lessonProgress';
import { formatLocalDate } from '../domain/progress/localDate';
import type { AppThunk } from './appThunk';
import { awardBadges } from './badgesSlice';

type LessonPosition = { lessonId: string; stepIndex: number };
type LessonFinish = { lessonId: string; updatedAt: string; localDate: string };

const initialState: LessonHistory = { lessons: {}, practiceDates: [] };

export const lessonsSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    recordStep(
      { lessons },
      { payload }: PayloadAction<LessonPosition & { updatedAt: string }>,
    ) {
      lessons[payload.lessonId] = {
        status: lessons[payload.lessonId]?.status ?? 'inProgress',
        lastStepIndex: payload.stepIndex,
        updatedAt: payload.updatedAt,
      };
    },
    recordFinish(
      { lessons, practiceDates },
      { payload }: PayloadAction<LessonFinish>,
    ) {
      lessons[payload.lessonId] = {
        status: 'done',
        lastStepIndex: 0,
        updatedAt: payload.updatedAt,
      };
      if (!practiceDates.includes(payload.localDate)) {
        practiceDates.push(payload.localDate);
      }
    },
  },
  selectors: { selectLessonProgress: history => history.lessons },
});

const { recordStep, recordFinish } = lessonsSlice.actions;
export const { selectLessonProgress } = lessonsSlice.selectors;

export function saveLessonStep(position: LessonPosition): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const updatedAt = clock.getDate().toISOString();
    dispatch(recordStep({ ...position, updatedAt }));
  };
}

/** The thunk returns the ids of the newly earned badges. */
export function finishLesson(lessonId: string): AppThunk<string[]> {
  return (dispatch, _getState, { clock }) => {
    const date = clock.getDate();
    const updatedAt = date.toISOString();
    dispatch(
      recordFinish({ lessonId, updatedAt, localDate: formatLocalDate(date) }),
    );
    return dispatch(awardBadges(updatedAt));
  };
}
