import type { Segment } from '../../components/SegmentedControl';
import { OPERATION_NAMES } from '../../content/explanations/names';
import { formatCount } from '../../content/formatCount';
import {
  DIVISION_DIGIT_COUNTS,
  FACTOR_DIGIT_COUNTS,
} from '../../domain/problems/levels';
import {
  LEVELS,
  OPERAND_COUNTS,
  type OperationChoice,
} from '../../domain/problems/types';
import {
  type AnzanVariant,
  type DisplayTimeMs,
  DURATIONS_SEC,
  PROBLEM_COUNTS,
  type SessionSetup,
} from '../../domain/sessions/setup';

export const OPERATION_SEGMENTS: Segment<OperationChoice>[] = [
  { value: 'add', label: OPERATION_NAMES.add, icon: 'plus' },
  { value: 'sub', label: OPERATION_NAMES.sub, icon: 'minus' },
  { value: 'mul', label: OPERATION_NAMES.mul, icon: 'close' },
  { value: 'div', label: OPERATION_NAMES.div, icon: 'division' },
  { value: 'mixed', label: OPERATION_NAMES.mixed },
];

export const LEVEL_SEGMENTS = LEVELS.map(value => ({
  value,
  label: `Level ${value}`,
  text: String(value),
}));

export const PROBLEM_COUNT_SEGMENTS = PROBLEM_COUNTS.map(value => ({
  value,
  label: formatCount(value, 'problem'),
  text: String(value),
}));

export const OPERAND_COUNT_SEGMENTS = OPERAND_COUNTS.map(value => ({
  value,
  label: formatCount(value, 'number'),
  text: String(value),
}));

export const DURATION_SEGMENTS = DURATIONS_SEC.map(value => ({
  value,
  label: formatCount(value, 'second'),
  text: `${value} s`,
}));

export function listDisplayTimeSegments(timesMs: readonly DisplayTimeMs[]) {
  return timesMs.map(value => ({
    value,
    label: `${value / 1000} ${value === 1000 ? 'second' : 'seconds'}`,
    text: `${value / 1000} s`,
  }));
}

export const VARIANT_DESCRIPTIONS: Record<AnzanVariant, string> = {
  flash: 'Keep a running total in your head.',
  hiddenBeads: 'Picture the beads as you move them.',
  faintBeads: 'Rely less on your eyes.',
  readBeads: 'Know a bead pattern at a glance.',
};

export function describeLevel(
  { operation, level }: SessionSetup,
  isReadingDrill: boolean,
): string {
  if (isReadingDrill) {
    return formatCount(level, 'rod');
  }
  const [factorDigits, secondFactorDigits] = FACTOR_DIGIT_COUNTS[level];
  const [dividendDigits, divisorDigits] = DIVISION_DIGIT_COUNTS[level];
  switch (operation) {
    case 'mul':
      return `${factorDigits}-digit × ${secondFactorDigits}-digit`;
    case 'div':
      return `${dividendDigits}-digit ÷ ${divisorDigits}-digit`;
    case 'mixed':
      return 'All four operations';
    default:
      return `${level}-digit numbers`;
  }
}
