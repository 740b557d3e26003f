import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on a console error, a warning or an exception. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(String(error)));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        messages.push(message.text());
      }
    });
    await runTest(page);
    expect(messages).toEqual([]);
  },
});
