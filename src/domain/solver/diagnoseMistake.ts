import { findDifferingColumns } from '../abacus/digits';
import { listAcceptedValues } from '../problems/acceptedValues';
import type { Operation, Problem } from '../problems/types';
import { findMistakeCandidates } from './mistakeCandidates';
import type { MistakeKind } from './types';

/** A detail is `null` if it does not apply to `kind`, or if several values fit. */
export type MistakeCause = {
  kind: MistakeKind;
  columnIndex: number | null;
  /** The magnitude of the skipped operand. */
  operand: number | null;
  /** The operation that was applied by mistake. */
  operation: Operation | null;
};

export type Diagnosis = {
  /** The accepted value that differs from the learner's in the fewest columns. */
  expectedValue: number;
  /** The columns that differ from `expectedValue`, left to right. */
  wrongColumnIndexes: number[];
  /** `null` unless exactly one kind of mistake explains the learner's value. */
  cause: MistakeCause | null;
};

/** Returns the value that all `items` share, or `null` if there is none. */
function getSharedValue<Item>(items: (Item | undefined)[]): Item | null {
  const [firstItem] = items;
  return items.every(item => item === firstItem) ? firstItem ?? null : null;
}

function findNearestAcceptedValue(problem: Problem, value: number): number {
  const compareDistances = (first: number, second: number) =>
    findDifferingColumns(first, value).length -
      findDifferingColumns(second, value).length ||
    Math.abs(first - value) - Math.abs(second - value);
  return listAcceptedValues(problem).reduce((nearest, acceptedValue) =>
    compareDistances(acceptedValue, nearest) < 0 ? acceptedValue : nearest,
  );
}

function findCause(problem: Problem, value: number): MistakeCause | null {
  const candidates = findMistakeCandidates(problem, value);
  const kind = getSharedValue(candidates.map(item => item.kind));
  if (kind === null) {
    return null;
  }
  return {
    kind,
    columnIndex: getSharedValue(candidates.map(item => item.columnIndex)),
    operand: getSharedValue(candidates.map(item => item.operand)),
    operation: getSharedValue(candidates.map(item => item.operation)),
  };
}

/** Compares `value` with the answer. An accepted value has no wrong column and no cause. */
export function diagnoseMistake(problem: Problem, value: number): Diagnosis {
  const expectedValue = findNearestAcceptedValue(problem, value);
  return {
    expectedValue,
    wrongColumnIndexes: findDifferingColumns(expectedValue, value),
    cause: value === expectedValue ? null : findCause(problem, value),
  };
}
