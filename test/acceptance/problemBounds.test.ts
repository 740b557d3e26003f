import { generateProblem } from '../../src/domain/problems/generateProblem';
import { createRandom } from '../../src/domain/random';

test('acceptance 10: problem bounds hold for 200 level 5 multiplications on 7 columns', () => {
  const getRandom = createRandom(10);
  const answers = Array.from(
    { length: 200 },
    () =>
      generateProblem({ operation: 'mul', level: 5, columnCount: 7 }, getRandom)
        .answer,
  );

  expect(Math.max(...answers)).toBeLessThanOrEqual(9999999);
});
