import type { Page } from '@playwright/test';
import { openCard, pressButton, setBeads } from '../../e2e/support/app';
import { createLessonSteps } from '../../src/content/lessons/createLessonSteps';
import { getLesson, getSectionName } from '../../src/content/lessons/lessons';
import { formatNumber } from '../../src/domain/formatNumber';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { Capture, Scene } from './scene';

const CHECK_DELAY_MS = 250;

async function openLesson(page: Page, lessonId: string) {
  const row = page.getByTestId(`lesson-${lessonId}`);
  await openCard(page, 'tutorials');
  await page.getByRole('heading', { name: 'Tutorials' }).waitFor();
  if (!(await row.isVisible())) {
    await pressButton(page, getSectionName(getLesson(lessonId).sectionId));
  }
  await row.tap();
}

/** Plays `lessonId` up to the last of `stepNumbers`, and captures each of those. */
function createLessonScene(lessonId: string, stepNumbers: number[]): Scene {
  const steps = createLessonSteps(getLesson(lessonId), DEFAULT_SETTINGS);
  const lastNumber = Math.max(...stepNumbers);

  async function run(page: Page, capture: Capture) {
    await openLesson(page, lessonId);
    for (const [stepIndex, step] of steps.slice(0, lastNumber).entries()) {
      const stepNumber = stepIndex + 1;
      await page.getByLabel(`Step ${stepNumber} of ${steps.length}`).waitFor();
      if (stepNumbers.includes(stepNumber)) {
        await capture(`step-${stepNumber}`);
      }
      if (step.kind === 'explanation') {
        await pressButton(page, 'Next');
      } else if (step.kind === 'reading') {
        await pressButton(page, formatNumber(step.targetValue));
      } else {
        await setBeads(page, step.targetValue, step.startValue);
      }
    }
    if (lastNumber === steps.length) {
      await page.getByTestId('step-check').waitFor();
      await capture('check', CHECK_DELAY_MS);
      await page.getByText('Lesson done!').waitFor();
      await capture('done', 1500);
    }
  }

  return { name: `lesson-${lessonId}`, run };
}

export const LESSON_SCENES: Scene[] = [
  createLessonScene('read-parts', [1, 2, 3, 8]),
  createLessonScene('read-large-numbers', [1, 2]),
  createLessonScene('add-earth-beads', [9]),
  createLessonScene('add-five-complement-high', [2, 4]),
  createLessonScene('add-ten-complement-low', [1]),
  createLessonScene('mul-two-by-one', [3]),
  createLessonScene('div-one-column-left', [1, 2, 4, 9]),
];
