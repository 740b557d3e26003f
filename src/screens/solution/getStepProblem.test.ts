import { formatProblem } from '../../domain/problems/formatProblem';
import { createProblem } from '../../domain/problems/operands';
import { getStepProblem } from './getStepProblem';

const COLUMN_SUM = createProblem('add', [25, -13, 48, -7]);

test('a short problem is printed whole', () => {
  const problem = createProblem('add', [1, 2, 3]);

  expect(getStepProblem(problem, [])).toMatchObject({ problem, caption: null });
});

test.each([
  [0, '25', 'Number 1 of 4'],
  [1, '25 − 13', 'Number 2 of 4'],
  [3, '60 − 7', 'Number 4 of 4'],
])(
  'operand %d of a long sum is printed as "%s"',
  (operandIndex, text, caption) => {
    const result = getStepProblem(COLUMN_SUM, [
      { operandIndex, digitIndex: 0 },
    ]);

    expect([formatProblem(result.problem), result.caption]).toEqual([
      text,
      caption,
    ]);
  },
);
