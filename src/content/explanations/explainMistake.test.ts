import { createProblem } from '../../domain/problems/operands';
import { diagnoseMistake } from '../../domain/solver/diagnoseMistake';
import { explainMistake } from './explainMistake';

test.each([
  [305, 'A carry may have gone missing on the **hundreds** rod.'],
  [289, 'Check the sign: you may have **subtracted** instead.'],
  [347, 'You may have left out the **58**.'],
  [404, 'Take another look at the **ones** rod.'],
  [111, 'Start by checking the **hundreds** rod.'],
])('347 + 58 answered with %d says "%s"', (value, expected) => {
  const diagnosis = diagnoseMistake(createProblem('add', [347, 58]), value);

  expect(explainMistake(diagnosis, value)).toBe(
    `Your beads show ${value}. ${expected}`,
  );
});
