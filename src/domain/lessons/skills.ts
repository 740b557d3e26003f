import { HEAVEN_BEAD_VALUE } from '../abacus/beadMove';
import { countDigits } from '../abacus/digits';
import { getOperandPair, listSignedOperands } from '../problems/operands';
import type { AdditiveOperation, Problem } from '../problems/types';
import { listArithmeticOperations } from '../solver/classifyProblem';
import { solveProblem } from '../solver/solveProblem';
import type { DigitOperation, SolutionStep } from '../solver/types';

type DigitSkill =
  | 'EarthBeads'
  | 'HeavenBead'
  /** The five complement of 4 or 3. */
  | 'FiveComplementHigh'
  /** The five complement of 2 or 1. */
  | 'FiveComplementLow'
  /** The ten complement of 9 to 6. */
  | 'TenComplementHigh'
  /** The ten complement of 5 to 1. */
  | 'TenComplementLow'
  | 'Combined'
  /** A carry or borrow that needs a five complement. */
  | 'AcrossFifty'
  /** A carry through a 9, or a borrow through a 0. */
  | 'AcrossColumns';

/** What one lesson teaches: a finer classification than `Technique`. */
export type Skill =
  | `${AdditiveOperation}${DigitSkill}`
  | 'multiDigitOperand'
  | 'longSum'
  | 'longDifference'
  | 'mulOneByOne'
  | 'mulTwoByOne'
  | 'mulThreeByOne'
  | 'mulTwoByTwo'
  | 'mulLongFactors'
  | 'quotientOneColumnLeft'
  | 'quotientTwoColumnsLeft'
  | 'longQuotient'
  | 'twoDigitDivisor'
  | 'revision'
  | 'cappedEstimate'
  | 'threeDigitDivisor'
  /** No lesson teaches it, which keeps it out of lessons and their drills. */
  | 'repeatedRevision';

/** `false` stands for a skill that is not needed. */
type SkillList = (Skill | false)[];

function classifyDigit({ technique, amount }: DigitOperation): DigitSkill {
  const digit = Math.abs(amount);
  switch (technique) {
    case 'direct':
      return digit < HEAVEN_BEAD_VALUE ? 'EarthBeads' : 'HeavenBead';
    case 'fiveComplement':
      return digit > 2 ? 'FiveComplementHigh' : 'FiveComplementLow';
    case 'tenComplement':
      return digit > 5 ? 'TenComplementHigh' : 'TenComplementLow';
    case 'combined':
      return 'Combined';
  }
}

function listDigitSkills(operation: DigitOperation): SkillList {
  const prefix = operation.amount > 0 ? 'add' : 'sub';
  const { carries } = operation;
  return [
    `${prefix}${classifyDigit(operation)}`,
    carries.some(carry => carry.technique === 'fiveComplement') &&
      `${prefix}AcrossFifty`,
    carries.length > 1 && `${prefix}AcrossColumns`,
  ];
}

function listSumSkills(problem: Problem): SkillList {
  const operands = listSignedOperands(problem);
  const isLong =
    operands.length > 2 ||
    operands.slice(1).some(operand => countDigits(operand) > 2);
  const hasSubtraction = operands.some(operand => operand < 0);
  return [
    operands.some(operand => countDigits(operand) > 1) && 'multiDigitOperand',
    isLong && (hasSubtraction ? 'longDifference' : 'longSum'),
  ];
}

function classifyFactors(problem: Problem): Skill {
  const [multiplicand, multiplier] = getOperandPair(problem);
  switch (`${countDigits(multiplicand)}x${countDigits(multiplier)}`) {
    case '1x1':
      return 'mulOneByOne';
    case '2x1':
      return 'mulTwoByOne';
    case '3x1':
      return 'mulThreeByOne';
    case '2x2':
      return 'mulTwoByTwo';
    default:
      return 'mulLongFactors';
  }
}

function listDivisionSkills(
  problem: Problem,
  steps: SolutionStep[],
): SkillList {
  const [, divisor] = getOperandPair(problem);
  const estimates = steps.filter(step => step.kind === 'quotientDigit');
  const revisions = steps.filter(step => step.kind === 'reviseQuotient');
  return [
    estimates.some(step => !step.doesDivisorFit) && 'quotientOneColumnLeft',
    estimates.some(step => step.doesDivisorFit) && 'quotientTwoColumnsLeft',
    (countDigits(problem.answer) > 2 || problem.answer % 10 === 0) &&
      'longQuotient',
    countDigits(divisor) === 2 && 'twoDigitDivisor',
    countDigits(divisor) > 2 && 'threeDigitDivisor',
    estimates.some(step => step.isCapped) && 'cappedEstimate',
    revisions.length > 0 && 'revision',
    revisions.length > 1 && 'repeatedRevision',
  ];
}

function listOperandSkills(problem: Problem, steps: SolutionStep[]): SkillList {
  switch (problem.operation) {
    case 'add':
    case 'sub':
      return listSumSkills(problem);
    case 'mul':
      return [classifyFactors(problem)];
    case 'div':
      return listDivisionSkills(problem, steps);
  }
}

/** Returns the distinct skills that `problem` needs. Setting the first operand needs none. */
export function listRequiredSkills(problem: Problem): Skill[] {
  const steps = solveProblem(problem);
  const digitSkills = listArithmeticOperations(steps).flatMap(listDigitSkills);
  const skills = new Set(digitSkills.concat(listOperandSkills(problem, steps)));
  return Array.from(skills).filter(skill => skill !== false);
}
