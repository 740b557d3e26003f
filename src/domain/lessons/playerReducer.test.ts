import { createProblem } from '../problems/operands';
import { listMovesBetween } from '../solver/beadMoves';
import { canAdvance, createPlayerState, reducePlayer } from './playerReducer';

function createStep(kind, startValue, targetValue, problem = undefined) {
  const moves = listMovesBetween(startValue, targetValue);
  return { kind, startValue, targetValue, moves, problem };
}

const EXPLANATION = createStep('explanation', 3, 3);
const GUIDED = createStep('guided', 4, 7);
const EXERCISE = createStep('exercise', 2, 5);
const READING = createStep('reading', 6, 6);
const NEXT = { type: 'next' };
const BACK = { type: 'back' };
const SUBMIT = { type: 'submit' };
const RESTART = { type: 'restart' };
const DEMONSTRATE = { type: 'demonstrate' };

function createInput(value, isTouched = false) {
  return { type: 'input', value, isTouched };
}

function playEvents(steps, ...events) {
  return events.reduce(reducePlayer, createPlayerState(steps, undefined));
}

test.each([
  ['the target passes', [createInput(7), SUBMIT], 'passed'],
  [
    'any order of moves passes',
    [createInput(2), createInput(7), SUBMIT],
    'passed',
  ],
  [
    'a finger on the target does not pass',
    [createInput(7, true), SUBMIT],
    'active',
  ],
  [
    'lifting the finger passes',
    [createInput(7, true), createInput(7), SUBMIT],
    'passed',
  ],
  [
    'going through the target does not pass',
    [createInput(7), createInput(6), SUBMIT],
    'active',
  ],
  [
    'a demonstration does not pass',
    [DEMONSTRATE, createInput(7), SUBMIT],
    'demonstrating',
  ],
])('%s', (_, events, phase) => {
  expect(playEvents([GUIDED], ...events).phase).toBe(phase);
});

test('an explanation does not pass by itself', () => {
  expect(playEvents([EXPLANATION, GUIDED], SUBMIT).phase).toBe('active');
});

test('Next leaves an explanation', () => {
  expect(playEvents([EXPLANATION, GUIDED], NEXT).stepIndex).toBe(1);
});

test('Next does nothing before the step is passed', () => {
  expect(playEvents([GUIDED, EXERCISE], NEXT).stepIndex).toBe(0);
});

describe('Back to a passed step', () => {
  const events = [createInput(7), SUBMIT, NEXT, BACK];

  test('restores its start value', () => {
    expect(playEvents([GUIDED, EXERCISE], ...events).value).toBe(4);
  });

  test('keeps it passed', () => {
    expect(canAdvance(playEvents([GUIDED, EXERCISE], ...events))).toBe(true);
  });
});

test('Back does nothing on the first step', () => {
  expect(playEvents([GUIDED], BACK).stepIndex).toBe(0);
});

test('a restart restores the start value', () => {
  expect(playEvents([GUIDED], createInput(90), RESTART).value).toBe(4);
});

test('a demonstration leaves Next disabled', () => {
  expect(canAdvance(playEvents([GUIDED], DEMONSTRATE, RESTART))).toBe(false);
});

test.each([
  ['a wrong value gets a hint', [createInput(7), SUBMIT], 7],
  ['the start value gets no hint', [SUBMIT], null],
  [
    'a further move removes the hint',
    [createInput(7), SUBMIT, createInput(6)],
    null,
  ],
])('in an exercise, %s', (_, events, wrongValue) => {
  expect(playEvents([EXERCISE], ...events).wrongValue).toBe(wrongValue);
});

test.each([
  [6, { phase: 'passed', wrongValue: null }],
  [2, { phase: 'active', wrongValue: 2 }],
])('choosing %d in a reading of 6 gives %j', (value, expected) => {
  expect(playEvents([READING], { type: 'choose', value })).toMatchObject(
    expected,
  );
});

test.each([
  [[24, 4], 600, 6, 'passed'],
  [[29, 3], 902, 9, 'active'],
])(
  'dividing %j to %d, the bare quotient %d leaves the step %s',
  (operands, targetValue, value, phase) => {
    const problem = createProblem('div', operands);
    const step = createStep('exercise', operands[0], targetValue, problem);
    expect(playEvents([step], createInput(value), SUBMIT).phase).toBe(phase);
  },
);

test('a finished lesson ignores further events', () => {
  expect(playEvents([EXPLANATION, EXPLANATION], NEXT, NEXT, BACK).phase).toBe(
    'finished',
  );
});

test.each([
  [1, 1],
  [40, 2],
])('saved step index %d resumes at %d', (lastStepIndex, expected) => {
  const progress = { status: 'inProgress', lastStepIndex };
  const state = createPlayerState([GUIDED, EXERCISE, READING], progress);
  expect(state.stepIndex).toBe(expected);
  expect(canAdvance(state)).toBe(false);
});

test('every step of a done lesson counts as passed', () => {
  const progress = { status: 'done', lastStepIndex: 0 };
  expect(canAdvance(createPlayerState([GUIDED], progress))).toBe(true);
});
