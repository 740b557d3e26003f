import type { Page } from '@playwright/test';

/** Saves a screenshot after `delayMs`, which by default lets animations finish. */
export type Capture = (stateName: string, delayMs?: number) => Promise<void>;

/** A walk through the app that starts on Home. */
export type Scene = {
  name: string;
  /** Query parameters for the preview. */
  query?: string;
  run: (page: Page, capture: Capture) => Promise<void>;
};

export async function scrollToText(page: Page, text: string) {
  await page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}
