import type { Locator, Page } from '@playwright/test';

export type Point = { x: number; y: number };

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} is not visible.`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends real multi-touch input through the DevTools protocol. */
export async function createTouchscreen(page: Page) {
  const client = await page.context().newCDPSession(page);
  let fingers: Point[] = [];

  function sendEvent(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
  ) {
    const touchPoints = fingers.map((point, id) => ({ ...point, id }));
    return client.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async function pressFingers(points: Point[]) {
    fingers = points;
    await sendEvent('touchStart');
  }

  /** Moves finger `i` by `deltas[i]`, in `stepCount` events. */
  async function moveFingers(deltas: Partial<Point>[], stepCount = 4) {
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      fingers = fingers.map(({ x, y }, fingerIndex) => ({
        x: x + (deltas[fingerIndex]?.x ?? 0) / stepCount,
        y: y + (deltas[fingerIndex]?.y ?? 0) / stepCount,
      }));
      await sendEvent('touchMove');
    }
  }

  async function endTouches(type: 'touchEnd' | 'touchCancel') {
    fingers = [];
    await sendEvent(type);
  }

  return {
    pressFingers,
    moveFingers,
    liftFingers: () => endTouches('touchEnd'),
    cancelFingers: () => endTouches('touchCancel'),
    /** Presses each target's center, moves all fingers together and lifts them. */
    async dragTargets(drags: [Locator, Partial<Point>][], stepCount?: number) {
      await pressFingers(
        await Promise.all(drags.map(([target]) => getCenter(target))),
      );
      await moveFingers(
        drags.map(([, delta]) => delta),
        stepCount,
      );
      await endTouches('touchEnd');
    },
  };
}
