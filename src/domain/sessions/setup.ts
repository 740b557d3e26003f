import type {
  Level,
  OperandCount,
  OperationChoice,
  Technique,
} from '../problems/types';

export const SESSION_MODES = ['relax', 'challenge', 'anzan'] as const;
export type SessionMode = (typeof SESSION_MODES)[number];

export const PROBLEM_COUNTS = [5, 10, 20] as const;
export type ProblemCount = (typeof PROBLEM_COUNTS)[number];

export const DURATIONS_SEC = [60, 120, 180] as const;
export type DurationSec = (typeof DURATIONS_SEC)[number];

export const ANZAN_VARIANTS = [
  'flash',
  'hiddenBeads',
  'faintBeads',
  'readBeads',
] as const;
export type AnzanVariant = (typeof ANZAN_VARIANTS)[number];

export const STANDARD_DISPLAY_TIMES_MS = [500, 1000, 2000, 3000, 5000] as const;
export const EXPERT_DISPLAY_TIMES_MS = [100, 200, 300, 400] as const;
export const DISPLAY_TIMES_MS = [
  ...EXPERT_DISPLAY_TIMES_MS,
  ...STANDARD_DISPLAY_TIMES_MS,
] as const;
export type DisplayTimeMs = (typeof DISPLAY_TIMES_MS)[number];

/** The choices of the setup form. Each mode reads the fields that apply to it. */
export type SessionSetup = {
  operation: OperationChoice;
  level: Level;
  /** Relax and Anzan. */
  problemCount: ProblemCount;
  /** Relax and Anzan, for 'add' and 'sub'. */
  operandCount: OperandCount;
  /** Relax and Anzan, for 'add' and 'sub'. `null` means no technique focus. */
  technique: Technique | null;
  /** Challenge. */
  durationSec: DurationSec;
  /** Anzan. */
  variant: AnzanVariant;
  /** Anzan. */
  displayTimeMs: DisplayTimeMs;
  /** Anzan. */
  hasExpertSpeeds: boolean;
};

const BASE_SETUP: SessionSetup = {
  operation: 'add',
  level: 1,
  problemCount: 10,
  operandCount: 2,
  technique: null,
  durationSec: 60,
  variant: 'flash',
  displayTimeMs: 2000,
  hasExpertSpeeds: false,
};

export const DEFAULT_SETUPS: Record<SessionMode, SessionSetup> = {
  relax: BASE_SETUP,
  challenge: BASE_SETUP,
  anzan: { ...BASE_SETUP, operandCount: 3 },
};

/** Where the problems of a session come from. */
export type ProblemOrigin =
  | { kind: 'setup' }
  | { kind: 'lesson'; lessonId: string }
  | { kind: 'mistakes' };

/** Everything that is needed to start a session. */
export type SessionPlan = {
  mode: SessionMode;
  setup: SessionSetup;
  origin: ProblemOrigin;
};
