import type { SessionMode } from '../domain/sessions/setup';
import type { Accent } from '../theme/palettes';
import type { IconName } from './Icon';

export const MODE_APPEARANCE: Record<
  SessionMode,
  { icon: IconName; accent: Accent }
> = {
  relax: { icon: 'leaf', accent: 'green' },
  challenge: { icon: 'timer-outline', accent: 'red' },
  anzan: { icon: 'brain', accent: 'violet' },
};
