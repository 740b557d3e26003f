import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { BadgeCondition } from '../domain/progress/badgeRules';
import type { Accent } from '../theme/palettes';
import { LESSONS } from './lessons/lessons';

export type Badge = {
  /** Stored with each earned badge, so it never changes. */
  id: string;
  title: string;
  conditionText: string;
  icon: MaterialDesignIconsIconName;
  accent: Accent;
  condition: BadgeCondition;
};

export const BADGES: readonly Badge[] = [
  {
    id: 'firstSteps',
    title: 'First Steps',
    conditionText: 'Finish 1 lesson',
    icon: 'shoe-print',
    accent: 'green',
    condition: { kind: 'lessonsDone', threshold: 1 },
  },
  {
    id: 'correct10',
    title: '10 Correct',
    conditionText: '10 correct answers',
    icon: 'check-decagram',
    accent: 'cyan',
    condition: { kind: 'correctTotal', threshold: 10 },
  },
  {
    id: 'perfectTen',
    title: 'Perfect Ten',
    conditionText: '10 with no errors',
    icon: 'star-four-points',
    accent: 'violet',
    condition: { kind: 'sessionPerfect', threshold: 10 },
  },
  {
    id: 'correct100',
    title: '100 Correct',
    conditionText: '100 correct answers',
    icon: 'check-decagram',
    accent: 'indigo',
    condition: { kind: 'correctTotal', threshold: 100 },
  },
  {
    id: 'mindEye',
    title: 'Mind Eye',
    conditionText: '20 correct in Anzan',
    icon: 'brain',
    accent: 'pink',
    condition: { kind: 'anzanCorrect', threshold: 20 },
  },
  {
    id: 'student',
    title: 'Student',
    conditionText: 'Finish every lesson',
    icon: 'school',
    accent: 'indigo',
    condition: { kind: 'lessonsDone', threshold: LESSONS.length },
  },
  {
    id: 'correct1000',
    title: '1000 Correct',
    conditionText: '1,000 correct answers',
    icon: 'check-decagram',
    accent: 'amber',
    condition: { kind: 'correctTotal', threshold: 1000 },
  },
  {
    id: 'fullWeek',
    title: 'Full Week',
    conditionText: '7 days in a row',
    icon: 'fire',
    accent: 'red',
    condition: { kind: 'streakDays', threshold: 7 },
  },
  {
    id: 'quickFingers',
    title: 'Quick Fingers',
    conditionText: '15 in one Challenge',
    icon: 'lightning-bolt',
    accent: 'amber',
    condition: { kind: 'challengeSolved', threshold: 15 },
  },
  {
    id: 'longColumn',
    title: 'Long Column',
    conditionText: 'A sum of 10 numbers',
    icon: 'format-list-numbered',
    accent: 'cyan',
    condition: { kind: 'columnLength', threshold: 10 },
  },
  {
    id: 'secondLook',
    title: 'Second Look',
    conditionText: 'Put 10 mistakes right',
    icon: 'autorenew',
    accent: 'green',
    condition: { kind: 'mistakesFixed', threshold: 10 },
  },
  {
    id: 'allRounder',
    title: 'All-Rounder',
    conditionText: '+ − × ÷ right first go',
    icon: 'calculator-variant',
    accent: 'violet',
    condition: { kind: 'operationsSolved', threshold: 4 },
  },
];

/** Returns the badges with `badgeIds`, in display order. */
export function listBadges(badgeIds: readonly string[]): Badge[] {
  return BADGES.filter(badge => badgeIds.includes(badge.id));
}
