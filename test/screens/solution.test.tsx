import { screen } from '@testing-library/react-native';
import { setFreeformValue } from '../../src/store/freeformSlice';
import {
  advanceTime,
  getButton,
  openCard,
  pressButton,
  readStepNumber,
  readText,
  renderApp,
} from '../support/app';
import { readBeads } from '../support/beads';
import { setAppActive } from '../support/device';
import { pressButtons } from '../support/sessions';

const KEY_NAMES = {
  '+': 'Plus',
  '−': 'Minus',
  '×': 'Times',
  '÷': 'Divided by',
};

async function submitTypedProblem(text, options = {}) {
  const services = await renderApp(options);
  await openCard('freeform');
  await pressButton('Work it out');
  await pressButtons([...text].map(key => KEY_NAMES[key] ?? key));
  await pressButton('Show me');
  return services;
}

function isResultShown() {
  return screen.queryByText('The answer') !== null;
}

async function openResult() {
  while (!isResultShown()) {
    await pressButton('Next');
  }
}

/** Renders after each second, since each move is scheduled by a render. */
async function advanceSeconds(secondCount) {
  for (let count = 0; count < secondCount; count++) {
    await advanceTime(1000);
  }
}

describe('the step viewer', () => {
  test('it animates the first step and waits there', async () => {
    await submitTypedProblem('7+6');

    await advanceSeconds(10);

    expect([readStepNumber(), readBeads()]).toEqual([1, 7]);
    expect(getButton('Previous')).toBeDisabled();
  });

  test('Next starts the following step from its first value', async () => {
    await submitTypedProblem('7+6');

    await pressButton('Next');

    expect([readStepNumber(), readBeads()]).toEqual([2, 7]);
  });

  test('Previous starts the earlier step from its first value', async () => {
    await submitTypedProblem('7+6');

    await pressButtons(['Next', 'Previous']);

    expect([readStepNumber(), readBeads()]).toEqual([1, 0]);
  });

  test('Play runs to the answer', async () => {
    await submitTypedProblem('7+6');

    await pressButton('Play');
    await advanceSeconds(20);

    expect(isResultShown()).toBe(true);
    expect(readBeads()).toBe(13);
  });

  test('Pause holds the beads', async () => {
    await submitTypedProblem('7+6');

    await pressButtons(['Play', 'Pause']);
    await advanceSeconds(10);

    expect([readStepNumber(), readBeads()]).toEqual([1, 0]);
  });

  test('playing waits while the app is inactive', async () => {
    const services = await submitTypedProblem('7+6');
    await pressButton('Play');

    await setAppActive(services, false);
    await advanceSeconds(10);

    expect([readStepNumber(), readBeads()]).toEqual([1, 0]);
  });
});

describe('Work it out', () => {
  test.each([
    ['0+0', /0 \+ 0 = 0/],
    ['17÷5', /The answer is 3.*The 2 on the right is the remainder/],
  ])('%s ends with %s', async (text, pattern) => {
    await submitTypedProblem(text);

    await openResult();

    expect(screen.getByText(pattern)).toBeOnTheScreen();
  });

  test.each([
    ['3−8', /below zero/],
    ['9999×9999', /needs 8 rods, and the abacus has 7/],
  ])('%s on 7 columns is refused with %s', async (text, pattern) => {
    await submitTypedProblem(text, { settings: { columnCount: 7 } });

    expect(screen.getByText(pattern)).toBeOnTheScreen();
  });

  test('the next key dismisses a refusal', async () => {
    await submitTypedProblem('8÷0');

    await pressButton('Delete');

    expect(screen.queryByText(/divided by 0/)).toBeNull();
  });

  test('closing it restores the Freeform value', async () => {
    await submitTypedProblem('7+6', { actions: [setFreeformValue(53)] });
    await openResult();

    await pressButtons(['Done', 'Close']);

    expect(readText('abacus-value')).toBe('53');
  });
});
