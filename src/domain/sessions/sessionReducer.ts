import type { Problem } from '../problems/types';
import type { ProblemRecord } from './result';

type SessionState = {
  problems: Problem[];
  records: ProblemRecord[];
  /** The problem at `records.length`, or the last one once `status` is 'finished'. */
  problem: Problem;
  /** 'accepted' and 'rejected' describe `submittedValue`. */
  status: 'answering' | 'accepted' | 'rejected' | 'finished';
  submittedValue: number;
  wrongValues: number[];
  wasSolutionShown: boolean;
  /** The session's elapsed time at which the problem appeared. */
  problemStartMs: number;
};

/** An action applies only to the problem at `problemIndex`, so a repeat is harmless. */
type SessionAction = { problemIndex: number } & SessionEvent;

export type SessionEvent =
  | { type: 'accept' | 'reject'; value: number }
  | { type: 'advance'; elapsedMs: number }
  | { type: 'retry' | 'showSolution' | 'expire' };

function startProblem(problem: Problem, problemStartMs: number) {
  return {
    problem,
    problemStartMs,
    status: 'answering' as const,
    submittedValue: 0,
    wrongValues: [],
    wasSolutionShown: false,
  };
}

export function createSessionState(problems: Problem[]): SessionState {
  const [firstProblem] = problems;
  if (!firstProblem) {
    throw new RangeError('problems must not be empty');
  }
  return { problems, records: [], ...startProblem(firstProblem, 0) };
}

/** Records the problem: as correct if its answer was accepted, otherwise as skipped. */
function advanceSession(state: SessionState, elapsedMs: number): SessionState {
  const record: ProblemRecord = {
    problem: state.problem,
    outcome: state.status === 'accepted' ? 'correct' : 'skipped',
    wrongValues: state.wrongValues,
    wasSolutionShown: state.wasSolutionShown,
    durationMs: elapsedMs - state.problemStartMs,
  };
  const records = [...state.records, record];
  const nextProblem = state.problems[records.length];
  return nextProblem
    ? { ...state, records, ...startProblem(nextProblem, elapsedMs) }
    : { ...state, records, status: 'finished' };
}

export function reduceSession(
  state: SessionState,
  action: SessionAction,
): SessionState {
  const { status } = state;
  if (status === 'finished') {
    return state;
  }
  if (action.type === 'expire') {
    return { ...state, status: 'finished' };
  }
  if (action.problemIndex !== state.records.length) {
    return state;
  }
  switch (action.type) {
    case 'accept':
      return status === 'answering'
        ? { ...state, status: 'accepted', submittedValue: action.value }
        : state;
    case 'reject':
      return status === 'answering'
        ? {
            ...state,
            status: 'rejected',
            submittedValue: action.value,
            wrongValues: [...state.wrongValues, action.value],
          }
        : state;
    case 'retry':
      return status === 'rejected' ? { ...state, status: 'answering' } : state;
    case 'showSolution':
      return { ...state, wasSolutionShown: true };
    case 'advance':
      return advanceSession(state, action.elapsedMs);
  }
}

/** Returns the previous record if it is correct and no attempt has followed it. */
export function getJustSolvedRecord({
  records,
  wrongValues,
}: SessionState): ProblemRecord | null {
  const record = records[records.length - 1];
  return record?.outcome === 'correct' && wrongValues.length === 0
    ? record
    : null;
}

/** Tests whether leaving now would discard an answer or a skip. */
export function hasUnsavedAnswer(state: SessionState): boolean {
  return (
    state.status !== 'finished' &&
    (state.status === 'accepted' ||
      state.records.length + state.wrongValues.length > 0)
  );
}
