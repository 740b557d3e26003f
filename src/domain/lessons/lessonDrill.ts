import { getRange, MIN_FACTOR } from '../problems/levels';
import { isAdditive, listRunningTotals } from '../problems/operands';
import type { Problem } from '../problems/types';
import {
  deriveRandom,
  pickInteger,
  pickItem,
  type RandomSource,
} from '../random';
import { DEFAULT_SETUPS, type SessionPlan } from '../sessions/setup';
import { createLessonProblem } from './lessonProblem';
import { listRequiredSkills, type Skill } from './skills';
import type { Lesson } from './types';

/** Bounds the time of a drill. The tests show that every lesson fills its drill within it. */
const MAX_ATTEMPT_COUNT = 1500;

/** Returns the Relax session of "Practise this", or `null` for a reading lesson. */
export function createLessonPlan(lesson: Lesson): SessionPlan | null {
  const { id, sectionId, practice } = lesson;
  if (!practice || sectionId === 'read') {
    return null;
  }
  return {
    mode: 'relax',
    setup: {
      ...DEFAULT_SETUPS.relax,
      operation: sectionId,
      problemCount: practice.problemCount,
    },
    origin: { kind: 'lesson', lessonId: id },
  };
}

/** Returns the skills of `lessons` up to and including `lesson`. */
export function listTaughtSkills(
  lessons: readonly Lesson[],
  lesson: Lesson,
): Skill[] {
  return lessons
    .slice(0, lessons.indexOf(lesson) + 1)
    .flatMap(({ practice }) => (practice ? [practice.skill] : []));
}

function pickOperands(
  { sectionId }: Lesson,
  shape: number[],
  getRandom: RandomSource,
): number[] {
  const minOperand = isAdditive(sectionId) ? 1 : MIN_FACTOR;
  const numbers = shape.map(digitCount => {
    const { min, max } = getRange(digitCount);
    return pickInteger(Math.max(min, minOperand), max, getRandom);
  });
  if (sectionId === 'div') {
    const dividend = numbers.reduce((product, factor) => product * factor);
    return [dividend, ...numbers.slice(1)];
  }
  if (sectionId === 'sub' && numbers.length > 2) {
    return numbers.map((operand, operandIndex) =>
      operandIndex > 0 && getRandom() < 0.5 ? -operand : operand,
    );
  }
  return numbers;
}

/**
 * Generates problems that need the skill of `lesson` and none that comes after
 * it in `lessons`. A problem repeats only if the skill has too few of them.
 */
export function generateDrillProblems(
  lessons: readonly Lesson[],
  lesson: Lesson,
  getRandom: RandomSource,
): Problem[] {
  if (!lesson.practice) {
    throw new RangeError(`Lesson "${lesson.id}" has no practice`);
  }
  const { skill, shapes, problemCount } = lesson.practice;
  const taughtSkills = listTaughtSkills(lessons, lesson);

  function matchesLessonSkills(problem: Problem): boolean {
    if (listRunningTotals(problem).some(total => total <= 0)) {
      return false;
    }
    const skills = listRequiredSkills(problem);
    return (
      skills.includes(skill) &&
      skills.every(requiredSkill => taughtSkills.includes(requiredSkill))
    );
  }

  const getAttemptRandom = deriveRandom(getRandom);
  const triedKeys = new Set<string>();
  const problems: Problem[] = [];
  for (
    let attempt = 0;
    attempt < MAX_ATTEMPT_COUNT && problems.length < problemCount;
    attempt++
  ) {
    const shape = pickItem(shapes, getAttemptRandom);
    const operands = pickOperands(lesson, shape, getAttemptRandom);
    const problem = createLessonProblem(lesson, operands);
    if (!triedKeys.has(operands.join()) && matchesLessonSkills(problem)) {
      problems.push(problem);
    }
    triedKeys.add(operands.join());
  }
  return Array.from({ length: problemCount }, () => problems)
    .flat()
    .slice(0, problemCount);
}
