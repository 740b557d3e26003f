import fc from 'fast-check';
import { isSameProblem } from '../problems/isSameProblem';
import {
  LEVELS,
  OPERAND_COUNTS,
  OPERATION_CHOICES,
  OPERATIONS,
  TECHNIQUES,
} from '../problems/types';
import { createRandom } from '../random';
import {
  collectProblems,
  generateSetupProblem,
  getProblemCount,
} from './problemSource';
import { ANZAN_VARIANTS, DEFAULT_SETUPS, SESSION_MODES } from './setup';
import { resolveSetup } from './setupRules';

function generateProblems(mode, choices, seed = 1) {
  const setup = resolveSetup(mode, { ...DEFAULT_SETUPS[mode], ...choices });
  const getRandom = createRandom(seed);
  return collectProblems(40, () =>
    generateSetupProblem(mode, setup, 7, getRandom),
  );
}

test('any choices give problems, and none repeats back to back', () => {
  const choicesArbitrary = fc.record({
    operation: fc.constantFrom(...OPERATION_CHOICES),
    level: fc.constantFrom(...LEVELS),
    operandCount: fc.constantFrom(...OPERAND_COUNTS),
    technique: fc.constantFrom(null, ...TECHNIQUES),
    variant: fc.constantFrom(...ANZAN_VARIANTS),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...SESSION_MODES),
      choicesArbitrary,
      fc.nat(),
      (mode, choices, seed) => {
        const problems = generateProblems(mode, choices, seed);
        return problems
          .slice(1)
          .every((problem, index) => !isSameProblem(problem, problems[index]));
      },
    ),
    { numRuns: 500 },
  );
});

test('Mixed picks an operation for each problem', () => {
  const problems = generateProblems('relax', { operation: 'mixed' });

  expect(new Set(problems.map(problem => problem.operation))).toEqual(
    new Set(OPERATIONS),
  );
});

test('Read the beads asks one number with as many digits as the level', () => {
  const choices = { variant: 'readBeads', operation: 'div', level: 3 };

  for (const { operands } of generateProblems('anzan', choices)) {
    expect(operands.join()).toMatch(/^\d{3}$/);
  }
});

test('a Challenge has more problems than fit its duration at 300 ms each', () => {
  const setup = { ...DEFAULT_SETUPS.challenge, durationSec: 180 };

  expect(getProblemCount('challenge', setup)).toBeGreaterThan(600);
});
