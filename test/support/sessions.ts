import { screen } from '@testing-library/react-native';
import { finishSession } from '../../src/store/finishSession';
import { createResult, createSkippedRecord } from '../storage/sessionResults';
import { solveProblemText } from './answers';
import {
  advanceTime,
  chooseOptions,
  openCard,
  pressButton,
  readText,
  renderApp,
} from './app';
import { adjustBeads } from './device';

/** Shorter than the shortest cue, so that every cue is rendered. */
const SAMPLE_INTERVAL_MS = 48;
const MAX_SAMPLE_COUNT = 1000;

export async function startSession(mode, ...optionNames) {
  await openCard(mode);
  await chooseOptions(...optionNames);
  await pressButton('Start');
}

export async function startWithMoreOptions(mode, ...optionNames) {
  await openCard(mode);
  await pressButton('More options');
  await chooseOptions(...optionNames);
  await pressButton('Start');
}

/** Returns the action that makes `problems` the list of mistakes, in that order. */
export function saveMistakes(problems) {
  const records = problems.map(createSkippedRecord).reverse();
  return finishSession(createResult({ records }));
}

/** Renders the app in a Relax session of exactly `problems`. */
export async function renderRelaxSession(...problems) {
  const services = await renderApp({ actions: [saveMistakes(problems)] });
  await openCard('relax');
  await pressButton('Practise my mistakes');
  return services;
}

/** Calls `isDone` after each rendered interval, until it returns true. */
export async function advanceUntil(isDone) {
  for (let sampleCount = 0; !isDone(); sampleCount++) {
    if (sampleCount === MAX_SAMPLE_COUNT) {
      throw new Error(`isDone is false after ${MAX_SAMPLE_COUNT} samples`);
    }
    await advanceTime(SAMPLE_INTERVAL_MS);
  }
}

/** Plays the countdown. The Challenge's clock starts as this returns. */
export async function finishCountdown() {
  await advanceTime(2200);
}

export async function startChallenge(...optionNames) {
  await startSession('challenge', ...optionNames);
  await finishCountdown();
}

export function readAnswer(): number {
  return solveProblemText(readText('problem-text'));
}

export function readTimer(): string {
  return screen.getByRole('timer').props['aria-label'];
}

export function readScore(): string {
  return screen.getByTestId('summary-score').props['aria-label'];
}

export async function checkValue(value) {
  await adjustBeads(value);
  await pressButton('Check');
}

export async function answerProblems(problemCount) {
  for (let count = 0; count < problemCount; count++) {
    await checkValue(readAnswer());
  }
}

export async function solveChallengeProblems(problemCount) {
  for (let count = 0; count < problemCount; count++) {
    await adjustBeads(readAnswer());
    await advanceTime(300);
  }
}

/** Solves and skips problems in a running 60 s Challenge, then lets it expire. */
export async function playChallenge(solvedCount, skippedCount = 0) {
  await solveChallengeProblems(solvedCount);
  await pressButtons(Array(skippedCount).fill('Skip'));
  await advanceTime(60000);
}

export async function pressButtons(names: Iterable<string>) {
  for (const name of names) {
    await pressButton(name);
  }
}

/** Plays a flash sequence up to the keypad. Returns each separate number shown. */
export async function readFlashedTexts(): Promise<string[]> {
  const texts = [];
  let wasShown = false;
  await advanceUntil(() => {
    const isShown = screen.queryByTestId('flash-number') !== null;
    if (isShown && !wasShown) {
      texts.push(readText('flash-number'));
    }
    wasShown = isShown;
    return screen.queryByTestId('typed-text') !== null;
  });
  return texts;
}

export async function typeAnswer(value: number) {
  await pressButtons([...String(value), 'Check']);
}

export async function answerFlashedProblem() {
  await typeAnswer(solveProblemText((await readFlashedTexts()).join(' ')));
}

export function expectScreen(title: string) {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
}

export function listEarnedBadgeIds(): string[] {
  return screen
    .getAllByTestId(/^badge-/)
    .filter(badge => !badge.props['aria-label'].includes('Not earned'))
    .map(badge => badge.props.testID.replace('badge-', ''));
}
