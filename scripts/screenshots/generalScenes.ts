import {
  chooseOptions,
  getButton,
  openCard,
  openTab,
  pressButton,
  setBeads,
  startSession,
  typeKeys,
} from '../../e2e/support/app';
import { type Scene, scrollToText } from './scene';

export const GENERAL_SCENES: Scene[] = [
  {
    name: 'empty',
    async run(page, capture) {
      await capture('home');
      await openCard(page, 'tutorials');
      await capture('tutorials');
      await pressButton(page, 'Back');
      await openCard(page, 'progress');
      await capture('progress');
      await pressButton(page, 'Back');
      await openTab(page, 'badges');
      await capture('badges');
    },
  },
  {
    name: 'full',
    query: 'sample',
    async run(page, capture) {
      await page.getByTestId('tab-home').waitFor();
      await capture('home');
      await openCard(page, 'tutorials');
      await capture('tutorials');
      await pressButton(page, 'Back');
      await openCard(page, 'progress');
      await capture('progress-1');
      await scrollToText(page, 'Seconds per problem');
      await capture('progress-2');
      await scrollToText(page, 'Recent sessions');
      await capture('progress-3');
      await pressButton(page, 'Back');
      await openTab(page, 'badges');
      await capture('badges');
    },
  },
  {
    name: 'all-lessons-done',
    query: 'sample=38',
    async run(page, capture) {
      await page.getByTestId('tab-home').waitFor();
      await capture('home');
      await openCard(page, 'tutorials');
      await capture('tutorials');
    },
  },
  {
    name: 'error',
    query: 'crash',
    async run(page, capture) {
      await openCard(page, 'relax');
      await capture('screen');
    },
  },
  {
    name: 'settings',
    async run(page, capture) {
      await openTab(page, 'settings');
      await capture('1');
      await scrollToText(page, 'Reset progress');
      await capture('2');
      await pressButton(page, 'Reset progress');
      await capture('reset');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'About');
      await capture('about');
    },
  },
  {
    name: 'freeform',
    async run(page, capture) {
      await openCard(page, 'freeform');
      await setBeads(page, 1234567);
      await capture('value');
      await pressButton(page, 'Clear');
      await capture('undo');
      await setBeads(page, 1625);
      const hasDialog = await getButton(page, 'Decimal places').isVisible();
      if (hasDialog) {
        await pressButton(page, 'Decimal places');
      }
      await chooseOptions(page, '2 decimal places');
      await capture('decimals');
    },
  },
  {
    name: 'left-handed',
    async run(page, capture) {
      await openTab(page, 'settings');
      await page.getByRole('switch', { name: 'Left-handed' }).tap();
      await openTab(page, 'home');
      await openCard(page, 'freeform');
      await setBeads(page, 999999999);
      await capture('freeform');
      await pressButton(page, 'Back');
      await startSession(page, 'relax', 'Division', 'Level 5');
      await setBeads(page, 999999999);
      await capture('relax');
    },
  },
  {
    name: 'work-it-out',
    async run(page, capture) {
      await openCard(page, 'freeform');
      await pressButton(page, 'Work it out');
      await capture('empty');
      await typeKeys(page, ['5', 'Minus', '8', 'Show me']);
      await capture('refused');
      await typeKeys(page, ['Clear', ...'1225', 'Divided by', ...'35']);
      await typeKeys(page, ['Show me', 'Next']);
      await capture('step');
      await typeKeys(page, ['Next', 'Next']);
      await capture('revision');
      while (await getButton(page, 'Next').isVisible()) {
        await pressButton(page, 'Next');
      }
      await capture('result');
    },
  },
  {
    name: 'setup',
    query: 'sample',
    async run(page, capture) {
      await openCard(page, 'relax');
      await chooseOptions(page, 'Level 3');
      await capture('relax');
      await pressButton(page, 'More options');
      await chooseOptions(page, '5 numbers', 'Friends of ten');
      await capture('relax-more');
      await pressButton(page, 'Back');
      await openCard(page, 'challenge');
      await capture('challenge');
      await pressButton(page, 'Back');
      await openCard(page, 'anzan');
      await capture('anzan');
      await pressButton(page, 'More options');
      await capture('anzan-more');
      await page.getByRole('switch', { name: 'Expert speeds' }).tap();
      await chooseOptions(page, '0.2 seconds');
      await capture('anzan-expert');
    },
  },
];
