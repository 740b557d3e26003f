import type { Page } from '@playwright/test';
import {
  chooseOptions,
  getButton,
  getVisible,
  openCard,
  pressButton,
  readAnswer,
  setBeads,
  startSession,
  typeKeys,
} from '../../e2e/support/app';
import type { Scene } from './scene';

const CONFETTI_DELAY_MS = 1500;

async function answerProblems(page: Page, problemCount: number) {
  for (let problemIndex = 0; problemIndex < problemCount; problemIndex++) {
    await setBeads(page, await readAnswer(page));
    await pressButton(page, 'Check');
  }
}

async function startWithMoreOptions(
  page: Page,
  mode: string,
  ...optionNames: string[]
) {
  await openCard(page, mode);
  await pressButton(page, 'More options');
  await chooseOptions(page, ...optionNames);
  await pressButton(page, 'Start');
}

export const SESSION_SCENES: Scene[] = [
  {
    name: 'relax',
    async run(page, capture) {
      await startSession(page, 'relax', 'Level 3', '5 problems');
      await answerProblems(page, 1);
      await capture('problem');
      await setBeads(page, (await readAnswer(page)) - 10);
      await pressButton(page, 'Check');
      await capture('miss');
      await pressButton(page, 'Show me');
      await pressButton(page, 'Next');
      await capture('solution');
      await pressButton(page, 'Close');
      await pressButton(page, 'Close');
      await capture('leave');
      await typeKeys(page, ['Keep going', 'Skip']);
      await answerProblems(page, 3);
      await capture('summary', CONFETTI_DELAY_MS);
      await pressButton(page, 'Review answers');
      await capture('review');
    },
  },
  {
    name: 'perfect',
    query: 'failWrites',
    async run(page, capture) {
      await startSession(page, 'relax');
      await answerProblems(page, 10);
      await capture('save-failure', CONFETTI_DELAY_MS);
      await capture('summary', 4000);
    },
  },
  {
    name: 'column-sum',
    async run(page, capture) {
      const options = ['Subtraction', 'Level 5', '15 numbers'];
      await startWithMoreOptions(page, 'relax', ...options);
      await typeKeys(page, Array(4).fill('Next number'));
      await capture('problem');
      await setBeads(page, 12);
      await pressButton(page, 'Check');
      await capture('miss');
      await pressButton(page, 'Show me');
      await typeKeys(page, Array(8).fill('Next'));
      await capture('solution');
    },
  },
  {
    name: 'challenge',
    async run(page, capture) {
      await startSession(page, 'challenge', 'Level 2');
      await capture('countdown');
      await getVisible(page, 'problem-text').waitFor();
      await page.clock.fastForward(60000);
      await capture('zero-solved');
      await pressButton(page, 'Go again');
      await setBeads(page, await readAnswer(page));
      await page.getByText('1 solved').waitFor();
      await setBeads(page, 8);
      await capture('problem');
      await pressButton(page, 'Pause');
      await capture('paused');
      await pressButton(page, 'Resume');
      await page.clock.fastForward(48000);
      await page.getByText(/^0:0\d$/).waitFor();
      await capture('last-seconds');
      await page.clock.fastForward(10000);
      await capture('new-best', CONFETTI_DELAY_MS);
    },
  },
  {
    name: 'flash',
    async run(page, capture) {
      await startSession(page, 'anzan', 'Subtraction', 'Level 5', '3 seconds');
      await capture('countdown');
      await getVisible(page, 'flash-number').getByText('−').waitFor();
      await capture('number', 0);
      await getButton(page, 'Check').waitFor();
      await typeKeys(page, '21');
      await capture('keypad');
      await pressButton(page, 'Check');
      await capture('miss');
    },
  },
  {
    name: 'read-beads',
    async run(page, capture) {
      const options = ['Level 4', '3 seconds', 'Read the beads'];
      await startWithMoreOptions(page, 'anzan', ...options);
      await getVisible(page, 'flash-beads').waitFor();
      await capture('pattern', 0);
      await typeKeys(page, ['1', 'Check']);
      await capture('miss');
    },
  },
  {
    name: 'hidden-beads',
    async run(page, capture) {
      await startSession(page, 'anzan', 'Hidden beads', 'Level 2', '2 numbers');
      await capture('problem');
      const answer = await readAnswer(page);
      await setBeads(page, answer - 10);
      await pressButton(page, 'Reveal');
      await capture('miss');
      await pressButton(page, 'Retry');
      await setBeads(page, answer);
      await pressButton(page, 'Reveal');
      await capture('correct');
    },
  },
  {
    name: 'faint-beads',
    async run(page, capture) {
      await startWithMoreOptions(page, 'anzan', 'Faint beads');
      await setBeads(page, 7);
      await capture('problem');
    },
  },
];
