import type { SectionId } from '../../domain/lessons/types';
import type { Accent } from '../../theme/palettes';
import type { IconName } from '../../components/Icon';

export const SECTION_APPEARANCE: Record<
  SectionId,
  { icon: IconName; accent: Accent }
> = {
  read: { icon: 'eye-outline', accent: 'green' },
  add: { icon: 'plus', accent: 'indigo' },
  sub: { icon: 'minus', accent: 'pink' },
  mul: { icon: 'close', accent: 'amber' },
  div: { icon: 'division', accent: 'cyan' },
};
