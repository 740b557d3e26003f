import { expect } from '@playwright/test';
import { TEXT_PRESETS } from '../src/theme/typography';
import { getButton, openCard, startSession } from './support/app';
import { test } from './support/consoleProblems';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(({ page }) => page.goto('/?fontScale=2'));

test('a button label doubles in size', async ({ page }) => {
  await expect(getButton(page, 'Start').getByText('Start')).toHaveCSS(
    'font-size',
    `${2 * TEXT_PRESETS.button.fontSize}px`,
  );
});

test('the buttons of a session stay on the screen', async ({ page }) => {
  await startSession(page, 'relax');

  for (const name of ['Show me', 'Skip', 'Clear', 'Check']) {
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
  }
});

test('the longest section title fits its card', async ({ page }) => {
  await openCard(page, 'tutorials');
  const card = getButton(page, 'Multiplication');

  const overflowWidth = await card.evaluate(
    element => element.scrollWidth - element.clientWidth,
  );

  expect(overflowWidth).toBe(0);
});
