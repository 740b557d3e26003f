import type { Page } from '@playwright/test';
import { listBeadTaps, solveProblemText } from '../../test/support/answers';

/** Earlier screens of the stack stay in the DOM, hidden. */
export function getVisible(page: Page, testID: string) {
  return page.getByTestId(testID).filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).tap();
}

export async function chooseOptions(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByRole('radio', { name, exact: true }).tap();
  }
}

export async function openCard(page: Page, name: string) {
  await page.getByTestId(`home-card-${name}`).tap();
}

export async function openTab(page: Page, name: string) {
  await page.getByTestId(`tab-${name}`).tap();
}

export async function startSession(
  page: Page,
  mode: string,
  ...optionNames: string[]
) {
  await openCard(page, mode);
  await chooseOptions(page, ...optionNames);
  await pressButton(page, 'Start');
}

/** Taps the beads that change the abacus from `startValue` to `value`. */
export async function setBeads(page: Page, value: number, startValue = 0) {
  for (const testID of listBeadTaps(startValue, value)) {
    await getVisible(page, testID).tap();
  }
}

export async function readAnswer(page: Page): Promise<number> {
  return solveProblemText(await getVisible(page, 'problem-text').innerText());
}

export async function typeKeys(page: Page, keyNames: Iterable<string>) {
  for (const name of keyNames) {
    await pressButton(page, name);
  }
}

/** Resolves to the texts of the next `count` flashed numbers. */
export function readFlashedTexts(page: Page, count: number): Promise<string[]> {
  return page.evaluate(
    expectedCount =>
      new Promise<string[]>(resolve => {
        const elements = new Set<Element>();
        const observer = new MutationObserver(() => {
          const element = document.querySelector('[data-testid=flash-number]');
          if (element && elements.add(element).size === expectedCount) {
            observer.disconnect();
            resolve([...elements].map(({ textContent }) => textContent));
          }
        });
        observer.observe(document.body, { childList: true, subtree: true });
      }),
    count,
  );
}
