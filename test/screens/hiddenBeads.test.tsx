import { screen } from '@testing-library/react-native';
import { BeadFace } from '../../src/components/abacus/BeadFace';
import { finishSession } from '../../src/store/finishSession';
import { createResult, repeatRecord } from '../storage/sessionResults';
import { advanceTime, getButton, pressButton, renderApp } from '../support/app';
import { readBeads, setBeads, tapBead } from '../support/beads';
import { adjustBeads } from '../support/device';
import {
  pressButtons,
  readAnswer,
  readScore,
  startSession,
  startWithMoreOptions,
} from '../support/sessions';

const BEAD_COUNT = 45;

function startHiddenBeads(...optionNames) {
  return startSession('anzan', 'Hidden beads', '2 numbers', ...optionNames);
}

function listBeadFaces() {
  return screen.UNSAFE_queryAllByType(BeadFace.type);
}

test('no bead, value or digit is shown or exposed to a screen reader', async () => {
  await renderApp();
  await startHiddenBeads();

  await tapBead('bead-0-earth-2');

  expect(listBeadFaces()).toHaveLength(0);
  expect(screen.queryByTestId('abacus-value')).toBeNull();
  expect(screen.queryByText('3')).toBeNull();
  expect(
    screen.getByRole('adjustable', { name: 'Ones' }),
  ).toHaveAccessibilityValue({ text: 'hidden', now: undefined });
});

test('a touch still clicks and vibrates', async () => {
  const { sound, vibration } = await renderApp();
  await startHiddenBeads();

  await tapBead('bead-0-earth-2');

  expect([sound.counts.click, vibration.counts.click]).toEqual([1, 1]);
});

test('Reveal works on a cleared abacus, as a wrong attempt', async () => {
  await renderApp();
  await startHiddenBeads();

  await pressButton('Reveal');

  expect(getButton('Retry')).toBeOnTheScreen();
});

test('Reveal shows the beads and compares them column by column', async () => {
  await renderApp();
  await startHiddenBeads('Level 2');
  const answer = readAnswer();
  await setBeads(answer - 10, 0);

  await pressButton('Reveal');

  const tensDigit = Math.floor(answer / 10) % 10;
  expect(readBeads()).toBe(answer - 10);
  expect(listBeadFaces()).toHaveLength(BEAD_COUNT);
  expect(screen.getByLabelText('The ones rod is right')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(`The tens rod should be ${tensDigit}`),
  ).toBeOnTheScreen();
});

test('a quotient on the marked rod has no wrong column', async () => {
  await renderApp();
  await startHiddenBeads('Division');
  await adjustBeads(readAnswer() * 100);

  await pressButton('Reveal');

  expect(screen.getByText(/^Yes!/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/should be/)).toBeNull();
});

test('a correct Reveal counts toward Mind Eye', async () => {
  const result = createResult({ mode: 'anzan', records: repeatRecord(19) });
  await renderApp({ actions: [finishSession(result)] });
  await startHiddenBeads('5 problems');
  await setBeads(readAnswer(), 0);

  await pressButtons(['Reveal', 'Next', 'Skip', 'Skip', 'Skip', 'Skip']);

  expect(readScore()).toBe('1 of 5 correct');
  expect(screen.getByText('Mind Eye')).toBeOnTheScreen();
});

test('the time spent looking at a correct Reveal is not solving time', async () => {
  await renderApp();
  await startHiddenBeads('5 problems');
  await adjustBeads(readAnswer());
  await pressButton('Reveal');

  await advanceTime(30000);

  await pressButtons(['Next', 'Skip', 'Skip', 'Skip', 'Skip']);
  expect(
    screen.getByLabelText(/^Time per problem: 0\.\d s$/),
  ).toBeOnTheScreen();
});

test('Faint beads draws every bead faintly and hides the value', async () => {
  await renderApp();

  await startWithMoreOptions('anzan', 'Faint beads');

  expect(listBeadFaces().filter(({ props }) => props.isFaint)).toHaveLength(
    BEAD_COUNT,
  );
  expect(screen.queryByTestId('abacus-value')).toBeNull();
});
