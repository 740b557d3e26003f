import { expect } from '@playwright/test';
import {
  chooseOptions,
  openCard,
  openTab,
  pressButton,
  setBeads,
} from './support/app';
import { test } from './support/consoleProblems';
import { createTouchscreen, getCenter } from './support/touchscreen';

const UP = { y: -30 };
const DOWN = { y: 30 };

let touchscreen;
let getBead;
let value;

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await openCard(page, 'freeform');
  touchscreen = await createTouchscreen(page);
  getBead = name => page.getByTestId(`bead-${name}`);
  value = page.getByTestId('abacus-value');
  // A trial tap waits until the beads are mounted and still.
  await getBead('0-heaven').tap({ trial: true });
});

async function getBeadY(name) {
  return Math.round((await getCenter(getBead(name))).y);
}

test('acceptance 3: multi-touch', async () => {
  await touchscreen.dragTargets([
    [getBead('0-earth-0'), UP],
    [getBead('1-earth-0'), UP],
  ]);
  await expect(value).toHaveText('11');
});

test('five fingers move five columns at once', async () => {
  await touchscreen.dragTargets([
    [getBead('4-earth-0'), UP],
    [getBead('3-earth-1'), UP],
    [getBead('2-earth-2'), UP],
    [getBead('1-earth-3'), UP],
    [getBead('0-heaven'), DOWN],
  ]);
  await expect(value).toHaveText('12,345');
});

test('a pinch on an empty column gives 8', async () => {
  await touchscreen.dragTargets([
    [getBead('0-heaven'), DOWN],
    [getBead('0-earth-2'), UP],
  ]);
  await expect(value).toHaveText('8');
});

test('two fingers on one deck raise the beads above both', async () => {
  await touchscreen.dragTargets([
    [getBead('0-earth-0'), UP],
    [getBead('0-earth-2'), UP],
  ]);
  await expect(value).toHaveText('3');
});

test('a bead follows the finger', async () => {
  const startY = await getBeadY('0-earth-1');
  await touchscreen.pressFingers([await getCenter(getBead('0-earth-1'))]);
  await touchscreen.moveFingers([{ y: -18 }]);
  await expect.poll(() => getBeadY('0-earth-1')).toBe(startY - 18);
});

test('a flick of one event completes the move', async () => {
  await touchscreen.dragTargets([[getBead('0-earth-1'), UP]], 1);
  await expect(value).toHaveText('2');
});

test('a finger that drifts sideways moves only its own column', async () => {
  await touchscreen.dragTargets([[getBead('1-earth-1'), { x: -90, y: -30 }]]);
  await expect(value).toHaveText('20');
});

test('one stroke makes 4 + 1', async ({ page }) => {
  await setBeads(page, 4);
  await touchscreen.dragTargets([[getBead('0-heaven'), { y: 100 }]]);
  await expect(value).toHaveText('5');
});

test('one stroke makes 5 − 1', async ({ page }) => {
  await setBeads(page, 5);
  await touchscreen.dragTargets([[getBead('0-earth-3'), { y: -230 }]]);
  await expect(value).toHaveText('4');
});

test.describe('during a drag', () => {
  let startY;

  test.beforeEach(async () => {
    startY = await getBeadY('0-earth-1');
    await touchscreen.pressFingers([await getCenter(getBead('0-earth-1'))]);
    await touchscreen.moveFingers([{ y: -20 }]);
    await expect.poll(() => getBeadY('0-earth-1')).toBeLessThan(startY);
  });

  test('a cancelled touch returns the beads', async () => {
    await touchscreen.cancelFingers();
    await expect.poll(() => getBeadY('0-earth-1')).toBe(startY);
    await expect(value).toHaveText('0');
  });

  test('a rotation returns the beads', async ({ page }) => {
    await page.setViewportSize({ width: 844, height: 390 });
    await page.getByRole('button', { name: 'Decimal places' }).waitFor();
    await expect
      .poll(
        async () =>
          (await getBeadY('0-earth-1')) - (await getBeadY('1-earth-1')),
      )
      .toBe(0);
    await touchscreen.liftFingers();
    await setBeads(page, 10);
    await expect(value).toHaveText('10');
  });
});

test('a tap in the corner of a bead’s rectangle moves it', async ({ page }) => {
  const box = await getBead('1-earth-1').boundingBox();
  await page.touchscreen.tap(box.x + 1, box.y + 1);
  await expect(value).toHaveText('20');
});

test('a tap in the gap moves the nearest bead', async ({ page }) => {
  const box = await getBead('0-earth-0').boundingBox();
  await page.touchscreen.tap(box.x + box.width / 2, box.y - 10);
  await expect(value).toHaveText('1');
});

test('a bead’s touch target is at least 40 × 36 dp', async () => {
  const box = await getBead('0-earth-1').boundingBox();
  expect(box.width).toBeGreaterThanOrEqual(40);
  expect(box.height).toBeGreaterThanOrEqual(36);
});

test('a swipe along the beam clears the abacus', async ({ page }) => {
  await setBeads(page, 68);
  await expect(value).toHaveText('68');
  await touchscreen.dragTargets([
    [page.getByTestId('abacus-beam'), { x: 120 }],
  ]);
  await expect(value).toHaveText('0');
});

test('a swipe across the beads clears nothing', async ({ page }) => {
  await setBeads(page, 60);
  await touchscreen.dragTargets([[getBead('6-earth-2'), { x: 200 }]]);
  await getBead('0-earth-0').tap();
  await expect(value).toHaveText('61');
});

test('in tap style a pinch moves at touch-down', async ({ page }) => {
  await pressButton(page, 'Back');
  await openTab(page, 'settings');
  await chooseOptions(page, 'Tap');
  await openTab(page, 'home');
  await openCard(page, 'freeform');
  await getBead('0-heaven').tap({ trial: true });

  await touchscreen.pressFingers([
    await getCenter(getBead('0-heaven')),
    await getCenter(getBead('0-earth-2')),
  ]);

  await expect(value).toHaveText('8');
});

test('the value survives a reload', async ({ page }) => {
  await setBeads(page, 907);
  await expect(value).toHaveText('907');
  await page.reload();
  await openCard(page, 'freeform');
  await expect(value).toHaveText('907');
});

test('Undo works right after a fast swipe', async ({ page }) => {
  await setBeads(page, 208);
  const beam = page.getByTestId('abacus-beam');
  await touchscreen.dragTargets([[beam, { x: 150 }]]);
  await pressButton(page, 'Undo');
  await expect(value).toHaveText('208');
});
