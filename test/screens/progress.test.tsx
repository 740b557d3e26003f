import { screen } from '@testing-library/react-native';
import { createProblem } from '../../src/domain/problems/operands';
import { addDays } from '../../src/domain/progress/localDate';
import { finishSession } from '../../src/store/finishSession';
import { finishLesson } from '../../src/store/lessonsSlice';
import {
  createChallengeResult,
  createMissedRecord,
  createResult,
  repeatRecord,
  TODAY,
} from '../storage/sessionResults';
import {
  advanceTime,
  openCard,
  openTab,
  pressButton,
  readText,
  renderApp,
} from '../support/app';
import {
  answerProblems,
  expectScreen,
  startSession,
} from '../support/sessions';

async function renderProgress(...results) {
  await renderApp({ actions: results.map(finishSession) });
  await openCard('progress');
}

test('the empty state leads to Relax', async () => {
  await renderProgress();
  expectScreen('Your progress starts here');

  await pressButton('Try Relax');

  expectScreen('Relax');
});

describe('after a Relax session yesterday and a Challenge today', () => {
  beforeEach(() =>
    renderProgress(
      createResult({ localDate: addDays(TODAY, -1) }),
      createChallengeResult(3, 2),
    ),
  );

  test.each([
    ['the totals', ['2 days in a row', '8 solved', '80% right']],
    ['the week chart', ['Saturday: 5 solved', 'Sunday: 3 solved']],
    ['the time chart', ['Addition · Level 1: 4.0 s']],
  ])('%s read %j', (_, labels) => {
    for (const label of labels) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('the best is listed with its accuracy', () => {
    expect(screen.getByText(/Accuracy 60%/)).toBeOnTheScreen();
  });

  test('each session is listed with its day', () => {
    expect(screen.getByText('Challenge · Today')).toBeOnTheScreen();
    expect(screen.getByText('Relax · 9 Jan')).toBeOnTheScreen();
  });
});

test('the open screen moves to the new day after midnight', async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 23, 59, 30));
  await renderProgress(createResult());
  expect(screen.getByText('Relax · Today')).toBeOnTheScreen();

  await advanceTime(60000);

  expect(screen.getByText('Relax · 10 Jan')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 day in a row')).toBeOnTheScreen();
});

test('a session that runs past midnight counts on the day that it ends', async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 23, 59, 59));
  await renderApp();
  await startSession('relax', '5 problems');
  await answerProblems(5);
  await pressButton('Home');
  await advanceTime(60000);

  await openCard('progress');

  expect(screen.getByLabelText('Monday: 5 solved')).toBeOnTheScreen();
});

test('one button starts a drill on the weakest technique', async () => {
  const missedRecord = createMissedRecord(createProblem('sub', [12, 9]));
  await renderProgress(
    createResult({
      records: [...repeatRecord(10), ...repeatRecord(10, missedRecord)],
    }),
  );

  await pressButton('Practise friends of ten');

  expect(readText('problem-text')).toMatch(/^\d\d − \d\d$/);
});

describe('Badges after one lesson and five answers', () => {
  beforeEach(async () => {
    await renderApp({
      actions: [finishLesson('first'), finishSession(createResult())],
    });
    await openTab('badges');
  });

  test('counts the earned badges', () => {
    expect(screen.getByText('1 of 12 earned')).toBeOnTheScreen();
  });

  test('shows the date of an earned badge', () => {
    expect(screen.getByTestId('badge-firstSteps')).toHaveTextContent(
      /Earned 10 Jan/,
    );
  });

  test('shows the progress of an unearned badge', () => {
    expect(screen.getByTestId('badge-correct10')).toHaveTextContent(/5 of 10/);
  });
});
