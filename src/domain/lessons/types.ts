import type { BeadMove } from '../abacus/beadMove';
import { OPERATIONS, type Problem } from '../problems/types';
import type { ProblemCount } from '../sessions/setup';
import type { Settings } from '../settings';
import type { OperandDigit } from '../solver/types';
import type { Skill } from './skills';

export const SECTION_IDS = ['read', ...OPERATIONS] as const;
export type SectionId = (typeof SECTION_IDS)[number];

/** `**` marks bold type. A function is for text that depends on a setting. */
export type LessonText = string | ((settings: Settings) => string);

export type AbacusPart = 'column' | 'beam' | 'heaven' | 'earth';

/** Text on the beam, over `columnCount` columns (default 1) that end at `columnIndex`. */
export type BeamLabel = {
  text: string;
  columnIndex: number;
  columnCount?: number;
  /** Gives the label a second color, to set it apart from its neighbor. */
  isSecondary?: boolean;
};

export type AbacusMarks = {
  highlightedColumns?: number[];
  beamLabels?: BeamLabel[];
  labelledParts?: AbacusPart[];
};

/** Pictures each of `digits` with its complement to `base`. */
export type ComplementPairs = { base: 5 | 10; digits: number[] };

/** What an author writes. An 'example' becomes several steps, any other part one. */
export type LessonPart =
  | ({
      kind: 'explanation';
      heading: string;
      text: LessonText;
      value?: number;
      pairs?: ComplementPairs;
    } & AbacusMarks)
  | ({
      kind: 'guidedNumber';
      heading: string;
      text: LessonText;
      startValue?: number;
      value: number;
    } & AbacusMarks)
  | { kind: 'numberExercise'; text: string; startValue?: number; value: number }
  | { kind: 'reading'; text: string; value: number; choices: number[] }
  | {
      kind: 'example';
      operands: number[];
      /** Replaces the generated heading of every step. */
      heading?: string;
      /** Replaces the generated text of the solver step at the same index, unless `null`. */
      texts?: (LessonText | null)[];
    }
  | { kind: 'exercise'; operands: number[]; text: string };

type Drill = {
  /** The digit count of each operand. For 'div', of the quotient and the divisor. */
  shapes: number[][];
  problemCount: ProblemCount;
};

export type Lesson = {
  /** Stored with the learner's progress, so it never changes. */
  id: string;
  sectionId: SectionId;
  title: string;
  /** The idea in one sentence, shown when the lesson is finished. */
  summary: string;
  /** Absent from reading lessons. */
  practice?: { skill: Skill } & Drill;
  parts: LessonPart[];
};

export type LessonStep = AbacusMarks & {
  /** Only a 'guided' step highlights beads. A 'reading' is answered from `choices`. */
  kind: 'explanation' | 'guided' | 'exercise' | 'reading';
  heading: string;
  text: string;
  startValue: number;
  targetValue: number;
  /** From `startValue` to `targetValue`; for a 'reading', from 0. */
  moves: BeadMove[];
  /** The column that the amounts of `moves` count from. */
  unitColumnIndex?: number;
  problem?: Problem;
  markedDigits?: OperandDigit[];
  /** True if passing the step completes `problem`. */
  completesProblem?: boolean;
  pairs?: ComplementPairs;
  choices?: number[];
};
