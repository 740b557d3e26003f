import { screen } from '@testing-library/react-native';
import { createLessonSteps } from '../../src/content/lessons/createLessonSteps';
import { getLesson, getSectionName } from '../../src/content/lessons/lessons';
import { formatNumber } from '../../src/domain/formatNumber';
import { AUTO_CHECK_DELAY_MS } from '../../src/domain/sessions/problemSource';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { ADVANCE_DELAY_MS } from '../../src/screens/lesson/useLessonPlayer';
import { saveLessonStep } from '../../src/store/lessonsSlice';
import { advanceTime, openCard, pressButton, renderApp } from '../support/app';
import { adjustBeads } from '../support/device';

/** The time in which the beads reach the start value of a new step. */
const BEAD_RESET_MS = 200;

export function listSteps(lessonId) {
  return createLessonSteps(getLesson(lessonId), DEFAULT_SETTINGS);
}

/** Opens the lesson from Home, through the tutorial list. */
export async function openLesson(lessonId) {
  const { title, sectionId } = getLesson(lessonId);
  await openCard('tutorials');
  if (!screen.queryByTestId(`lesson-${lessonId}`)) {
    await pressButton(getSectionName(sectionId));
  }
  await pressButton(title);
}

/** Renders the app with the player open at `stepIndex`. */
export async function renderLessonStep(lessonId, stepIndex, options = {}) {
  const actions = [saveLessonStep({ lessonId, stepIndex })];
  const services = await renderApp({ actions, ...options });
  await openLesson(lessonId);
  return services;
}

/** Passes `step` and waits for the player to advance. */
export async function passStep(step, setValue = adjustBeads) {
  if (step.kind === 'explanation') {
    await pressButton('Next');
    return;
  }
  if (step.kind === 'reading') {
    await pressButton(formatNumber(step.targetValue));
  } else {
    await setValue(step.targetValue, step.startValue);
    await advanceTime(AUTO_CHECK_DELAY_MS);
  }
  await advanceTime(ADVANCE_DELAY_MS);
  await advanceTime(BEAD_RESET_MS);
}

export async function playLesson(lessonId, setValue = adjustBeads) {
  for (const step of listSteps(lessonId)) {
    await passStep(step, setValue);
  }
}

/** Renders the app and passes the last step of the lesson. */
export async function renderFinishedLesson(lessonId) {
  const steps = listSteps(lessonId);
  const services = await renderLessonStep(lessonId, steps.length - 1);
  await passStep(steps.pop());
  return services;
}
