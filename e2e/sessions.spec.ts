import { expect, type Page } from '@playwright/test';
import { solveProblemText } from '../test/support/answers';
import {
  getButton,
  getVisible,
  openCard,
  pressButton,
  readAnswer,
  readFlashedTexts,
  setBeads,
  startSession,
  typeKeys,
} from './support/app';
import { test } from './support/consoleProblems';

const PROBLEM_NUMBERS = [1, 2, 3, 4, 5];

async function waitForProblem(page: Page, problemNumber: number) {
  await page.getByLabel(`Problem ${problemNumber} of 5`).waitFor();
}

/** Sets the answer, and waits until the app has received every tap. */
async function setAnswer(page: Page) {
  const answer = await readAnswer(page);
  await setBeads(page, answer);
  await expect(getVisible(page, 'abacus-value')).toHaveText(String(answer));
}

test('a Relax session reaches its Summary', async ({ page }) => {
  await page.goto('/?seed=1');
  await startSession(page, 'relax', '5 problems');

  for (const problemNumber of PROBLEM_NUMBERS) {
    await waitForProblem(page, problemNumber);
    await setAnswer(page);
    await pressButton(page, 'Check');
  }

  await expect(getVisible(page, 'summary-score')).toHaveText('5 / 5');
});

test('a Challenge reaches its Summary', async ({ page }) => {
  await page.clock.install();
  await page.goto('/?seed=1');
  await startSession(page, 'challenge', '180 seconds');

  for (const solvedCount of [1, 2]) {
    await setBeads(page, await readAnswer(page));
    await page.getByText(`${solvedCount} solved`).waitFor();
  }
  await page.clock.fastForward(180000);

  await expect(getVisible(page, 'summary-score')).toHaveText('2 solved');
  await expect(page.getByRole('heading', { name: 'New best!' })).toBeVisible();
});

test('a flash Anzan session reaches its Summary', async ({ page }) => {
  await page.goto('/?seed=1');
  let flashedTexts = readFlashedTexts(page, 3);
  await startSession(page, 'anzan', '5 problems', '0.5 seconds');

  for (const problemNumber of PROBLEM_NUMBERS) {
    const answer = solveProblemText((await flashedTexts).join(' '));
    await typeKeys(page, String(answer));
    // Observing starts before the press, so that no number can be missed.
    if (problemNumber < PROBLEM_NUMBERS.length) {
      flashedTexts = readFlashedTexts(page, 3);
    }
    await pressButton(page, 'Check');
  }

  await expect(getVisible(page, 'summary-score')).toHaveText('5 / 5');
});

test('a hidden-beads Anzan session reaches its Summary', async ({ page }) => {
  await page.goto('/?seed=1');
  await startSession(page, 'anzan', 'Hidden beads', '5 problems');

  for (const problemNumber of PROBLEM_NUMBERS) {
    await waitForProblem(page, problemNumber);
    await setBeads(page, await readAnswer(page));
    await typeKeys(page, ['Reveal', 'Next']);
  }

  await expect(getVisible(page, 'summary-score')).toHaveText('5 / 5');
});

test('rotation keeps the problem and the beads', async ({ page }) => {
  await page.goto('/?seed=1');
  await startSession(page, 'relax', 'Level 2', '5 problems');
  const answer = await readAnswer(page);
  await setBeads(page, 26);
  await expect(getVisible(page, 'abacus-value')).toHaveText('26');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(getButton(page, 'Check')).toBeInViewport({ ratio: 1 });
  await setBeads(page, answer, 26);
  await expect(getVisible(page, 'abacus-value')).toHaveText(String(answer));
  await pressButton(page, 'Check');
  await expect(page.getByLabel('Problem 2 of 5')).toBeVisible();
});

test('More options scrolls its first choice into view', async ({ page }) => {
  await page.goto('/');
  await openCard(page, 'anzan');

  await pressButton(page, 'More options');

  const firstChoice = page.getByRole('radio', { name: 'Read the beads' });
  await expect(firstChoice).toBeInViewport({ ratio: 1 });
});

/** Starts a flash round at 320 dp, and measures its first number as it appears. */
async function measureFlashedNumber(page: Page, ...optionNames: string[]) {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/?seed=1');
  const [handle] = await Promise.all([
    page.waitForFunction(() => {
      const element = document.querySelector('[data-testid=flash-number]');
      return (
        element && {
          textWidth: element.scrollWidth,
          boxWidth: element.clientWidth,
          fontSize: parseFloat(getComputedStyle(element).fontSize),
        }
      );
    }),
    startSession(page, 'anzan', ...optionNames),
  ]);
  return handle.jsonValue();
}

test('the widest flashed number fits at 320 dp', async ({ page }) => {
  const metrics = await measureFlashedNumber(page, 'Division', 'Level 5');

  expect(metrics?.textWidth).toBe(metrics?.boxWidth);
  expect(metrics?.boxWidth).toBeLessThanOrEqual(320);
});

test('the narrowest flashed number is still large at 320 dp', async ({
  page,
}) => {
  const metrics = await measureFlashedNumber(page, 'Level 1');

  expect(metrics?.fontSize).toBeGreaterThanOrEqual(120);
});
