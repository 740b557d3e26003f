import { expect } from '@playwright/test';
import { THEMES } from '../src/theme/themes';
import {
  chooseOptions,
  getButton,
  openCard,
  openTab,
  pressButton,
} from './support/app';
import { test } from './support/consoleProblems';
import { getCenter } from './support/touchscreen';

test('the theme survives a reload', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'settings');
  await chooseOptions(page, 'Matcha');
  await expect(page.getByRole('radio', { name: 'Matcha' })).toBeChecked();

  await page.reload();
  await openCard(page, 'freeform');

  const panel = page.locator(`rect[fill="${THEMES.matcha.abacus.panel}"]`);
  await expect(panel.filter({ visible: true })).toHaveCount(1);
});

test('the setup choices survive a reload', async ({ page }) => {
  const optionNames = ['Division', 'Level 3', '20 problems'];
  await page.goto('/');
  await openCard(page, 'relax');
  await chooseOptions(page, ...optionNames);
  await expect(page.getByRole('radio', { name: '20 problems' })).toBeChecked();

  await page.reload();
  await openCard(page, 'relax');

  for (const name of optionNames) {
    await expect(page.getByRole('radio', { name })).toBeChecked();
  }
});

test('a double tap on a dialog button changes no setting', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await openTab(page, 'settings');
  await pressButton(page, 'Reset progress');
  await getButton(page, 'Cancel').tap({ trial: true });
  const { x, y } = await getCenter(getButton(page, 'Cancel'));
  await page.clock.pauseAt(Date.now() + 60000);

  await page.touchscreen.tap(x, y);
  await getButton(page, 'Cancel').waitFor({ state: 'detached' });
  await page.touchscreen.tap(x, y);

  await expect(page.getByRole('switch', { checked: true })).toHaveCount(5);
});
