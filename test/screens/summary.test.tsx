import { screen } from '@testing-library/react-native';
import { createProblem } from '../../src/domain/problems/operands';
import { finishSession } from '../../src/store/finishSession';
import { createChallengeResult } from '../storage/sessionResults';
import { advanceTime, pressButton, renderApp } from '../support/app';
import { pressHardwareBack, suspendApp } from '../support/device';
import {
  answerProblems,
  checkValue,
  expectScreen,
  playChallenge,
  pressButtons,
  readScore,
  renderRelaxSession,
  startChallenge,
  startSession,
} from '../support/sessions';

const ADDITION = createProblem('add', [347, 58]);
const SUBTRACTION = createProblem('sub', [52, 17]);

test('accuracy is "—" with no attempts', async () => {
  await renderRelaxSession(ADDITION);

  await pressButton('Skip');

  expect(screen.getByLabelText('Accuracy: —')).toBeOnTheScreen();
});

test('time per problem excludes the time in the background', async () => {
  const services = await renderRelaxSession(ADDITION);
  await advanceTime(4000);
  await suspendApp(services, 30000);

  await checkValue(405);

  expect(screen.getByLabelText('Time per problem: 4.0 s')).toBeOnTheScreen();
});

test('the review shows each problem with its attempts and verdict', async () => {
  await renderRelaxSession(ADDITION, SUBTRACTION);
  await checkValue(395);
  await pressButton('Retry');
  await checkValue(405);
  await pressButton('Skip');

  await pressButton('Review answers');

  const [firstCard, secondCard] = screen.getAllByTestId('review-card');
  expect(firstCard).toHaveTextContent(
    /347 \+ 58 = 405You tried 395.*Right after a retry/,
  );
  expect(secondCard).toHaveTextContent(/52 − 17 = 35.*Skipped/);
});

test('Show me on a review card opens the solution', async () => {
  await renderRelaxSession(ADDITION);

  await pressButtons(['Skip', 'Review answers', 'Show me']);

  expect(screen.getByText('347 + 58')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Step 1 of/)).toBeOnTheScreen();
});

test('Show me during the session rules out Perfect Ten', async () => {
  await renderApp();
  await startSession('relax', '10 problems');
  await pressButtons(['Show me', 'Close']);

  await answerProblems(10);

  expect(readScore()).toBe('10 of 10 correct');
  expect(screen.queryByText('Perfect Ten')).toBeNull();
});

test('a Challenge that ties the best is no new best', async () => {
  await renderApp({ actions: [finishSession(createChallengeResult(2))] });
  await startChallenge();

  await playChallenge(2);

  expectScreen('Level with your best');
});

test('a new best is shown beside the best that it replaced', async () => {
  await renderApp({ actions: [finishSession(createChallengeResult(1))] });
  await startChallenge();

  await playChallenge(2);

  expectScreen('New best!');
  expect(screen.getByLabelText('Previous best: 1')).toBeOnTheScreen();
});

test('a first score of 0 is not celebrated', async () => {
  await renderApp();
  await startChallenge();

  await playChallenge(0);

  expectScreen('Time’s up');
});

test('a first score of 0 is shown as the best in the setup', async () => {
  await renderApp();
  await startChallenge();
  await playChallenge(0);

  await pressHardwareBack();

  expect(screen.getByText('Your best: 0')).toBeOnTheScreen();
});

test('a Challenge skip counts as a wrong attempt, and the unfinished problem does not', async () => {
  await renderApp();
  await startChallenge();

  await playChallenge(1, 1);

  expect(screen.getByLabelText('Accuracy: 50%')).toBeOnTheScreen();
});
