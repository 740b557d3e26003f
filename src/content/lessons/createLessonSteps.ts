import { findDifferingColumns } from '../../domain/abacus/digits';
import { createLessonProblem } from '../../domain/lessons/lessonProblem';
import type {
  Lesson,
  LessonPart,
  LessonStep,
  LessonText,
} from '../../domain/lessons/types';
import type { Problem } from '../../domain/problems/types';
import type { Settings } from '../../domain/settings';
import { listMovesBetween } from '../../domain/solver/beadMoves';
import { getFinalValue } from '../../domain/solver/createStep';
import { solveProblem } from '../../domain/solver/solveProblem';
import { explainResult, explainStep } from '../explanations/explainStep';
import { getResultMarks, getStepMarks } from './stepMarks';

const EXERCISE_HEADING = 'Your turn';

/** A step whose text has not yet been resolved against the settings. */
type StepDraft = Omit<LessonStep, 'text'> & { text: LessonText };
type ExamplePart = Extract<LessonPart, { kind: 'example' }>;

function createPath(startValue: number, targetValue: number) {
  const moves = listMovesBetween(startValue, targetValue);
  return { startValue, targetValue, moves };
}

/** A division gets a closing step, because its answer is not the abacus value. */
function listExampleSteps(part: ExamplePart, problem: Problem): StepDraft[] {
  const solution = solveProblem(problem);
  const isDivision = problem.operation === 'div';
  const steps = solution.map((step, stepIndex): StepDraft => {
    const explanation = explainStep(step, problem);
    return {
      kind: 'guided',
      heading: part.heading ?? explanation.heading,
      text: part.texts?.[stepIndex] ?? explanation.text,
      startValue: step.startValue,
      targetValue: step.targetValue,
      moves: step.moves,
      unitColumnIndex: step.columnIndex,
      problem,
      markedDigits: step.operandDigits,
      completesProblem: !isDivision && stepIndex === solution.length - 1,
      ...getStepMarks(step, solution.slice(0, stepIndex)),
    };
  });
  if (isDivision) {
    const finalValue = getFinalValue(solution);
    steps.push({
      kind: 'explanation',
      heading: 'The answer',
      text: part.texts?.[solution.length] ?? explainResult(problem),
      problem,
      ...createPath(finalValue, finalValue),
      ...getResultMarks(problem),
    });
  }
  return steps;
}

/** The first operand is already set, or setting it could pass through the answer. */
function createExerciseStep(text: string, problem: Problem): StepDraft {
  const solution = solveProblem(problem);
  const setSteps = solution.filter(step => step.kind === 'setOperand');
  return {
    kind: 'exercise',
    heading: EXERCISE_HEADING,
    text,
    startValue: getFinalValue(setSteps),
    targetValue: getFinalValue(solution),
    moves: solution.slice(setSteps.length).flatMap(step => step.moves),
    problem,
    completesProblem: true,
  };
}

function listPartSteps(lesson: Lesson, part: LessonPart): StepDraft[] {
  switch (part.kind) {
    case 'explanation': {
      const { value = 0, ...content } = part;
      return [{ ...content, ...createPath(value, value) }];
    }
    case 'guidedNumber': {
      const { startValue = 0, value, ...content } = part;
      const highlightedColumns = findDifferingColumns(startValue, value);
      const path = createPath(startValue, value);
      return [{ highlightedColumns, ...content, ...path, kind: 'guided' }];
    }
    case 'numberExercise': {
      const { startValue = 0, value, text } = part;
      const path = createPath(startValue, value);
      return [{ kind: 'exercise', heading: EXERCISE_HEADING, text, ...path }];
    }
    case 'reading': {
      const { value, ...content } = part;
      const path = { ...createPath(0, value), startValue: value };
      return [{ ...content, ...path, heading: 'Read the beads' }];
    }
    case 'example':
      return listExampleSteps(part, createLessonProblem(lesson, part.operands));
    case 'exercise': {
      const problem = createLessonProblem(lesson, part.operands);
      return [createExerciseStep(part.text, problem)];
    }
  }
}

/** Expands the parts of `lesson`. `settings` affect the texts only. */
export function createLessonSteps(
  lesson: Lesson,
  settings: Settings,
): LessonStep[] {
  return lesson.parts
    .flatMap(part => listPartSteps(lesson, part))
    .map(({ text, ...step }) => ({
      ...step,
      text: typeof text === 'string' ? text : text(settings),
    }));
}
