import { createProblem } from '../problems/operands';
import type { Problem } from '../problems/types';
import type { Lesson } from './types';

/**
 * Applies the operation of the lesson's section to `operands`. A negative
 * operand makes the problem a column sum, in which each operand has its own sign.
 */
export function createLessonProblem(
  { id, sectionId }: Lesson,
  operands: number[],
): Problem {
  if (sectionId === 'read') {
    throw new RangeError(`Reading lesson "${id}" cannot have a problem`);
  }
  const isColumnSum = operands.some(operand => operand < 0);
  return createProblem(isColumnSum ? 'add' : sectionId, operands);
}
