import type { IconName } from '../../components/Icon';
import {
  countOutcomes,
  isPerfectSession,
  type SessionResult,
} from '../../domain/sessions/result';
import type { SessionAwards } from '../../store/finishSession';
import type { Accent } from '../../theme/palettes';

export type Headline = {
  title: string;
  icon: IconName;
  accent: Accent;
  isCelebration: boolean;
};

function createCelebration(title: string): Headline {
  return { title, icon: 'trophy', accent: 'amber', isCelebration: true };
}

function createHeadline(
  title: string,
  icon: IconName,
  accent: Accent,
): Headline {
  return { title, icon, accent, isCelebration: false };
}

export function getHeadline(
  result: SessionResult,
  { isNewBest, previousBest }: SessionAwards,
): Headline {
  const { correctCount, totalCount } = countOutcomes(result);
  if (result.plan.mode === 'challenge') {
    const isTie =
      correctCount > 0 && correctCount === previousBest?.solvedCount;
    if (isNewBest) {
      return createCelebration(isTie ? 'New best, on accuracy!' : 'New best!');
    }
    const title = isTie ? 'Level with your best' : 'Time’s up';
    return createHeadline(title, 'timer-outline', 'indigo');
  }
  if (isPerfectSession(result.records)) {
    return createCelebration('Not a bead wrong!');
  }
  if (correctCount >= totalCount * 0.7) {
    return createHeadline('Well done!', 'star', 'green');
  }
  return correctCount > 0
    ? createHeadline('Good practice', 'sprout', 'cyan')
    : createHeadline('A tricky set', 'lightbulb-on', 'violet');
}
