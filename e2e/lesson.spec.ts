import { expect } from '@playwright/test';
import { getVisible, openCard, pressButton, setBeads } from './support/app';
import { test } from './support/consoleProblems';
import { createTouchscreen } from './support/touchscreen';

const STEP_COUNT = 9;
const DRAG_DISTANCE = 30;
/** The earth bead to raise in each step from the fifth to the last. */
const EARTH_INDEXES = [2, 3, 3, 3, 2];

test('the first addition lesson is finished with drags and taps', async ({
  page,
}) => {
  const touchscreen = await createTouchscreen(page);
  const waitForStep = (stepNumber: number) =>
    page.getByLabel(`Step ${stepNumber} of ${STEP_COUNT}`).waitFor();
  const raiseBead = async (earthIndex: number) => {
    const bead = getVisible(page, `bead-0-earth-${earthIndex}`);
    // Waits until the bead has come to rest at the step's start value.
    await bead.tap({ trial: true });
    await touchscreen.dragTargets([[bead, { y: -DRAG_DISTANCE }]]);
  };
  await page.goto('/');
  await openCard(page, 'tutorials');
  await pressButton(page, 'Addition');
  await pressButton(page, 'Adding earth beads');

  await pressButton(page, 'Next');
  await waitForStep(2);
  await raiseBead(0);
  await waitForStep(3);
  await raiseBead(2);
  await waitForStep(4);
  await setBeads(page, 6);
  for (const [offset, earthIndex] of EARTH_INDEXES.entries()) {
    await waitForStep(5 + offset);
    await raiseBead(earthIndex);
  }

  await expect(page.getByText('First Steps')).toBeVisible();
  await pressButton(page, 'Continue');
  await expect(getVisible(page, 'lesson-add-earth-beads')).toContainText(
    'Done',
  );
});
