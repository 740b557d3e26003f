import { useId } from 'react';

/** Returns an SVG id that is unique per instance and valid inside `url(#…)`. */
export function useGradientId(): string {
  return `gradient${useId().replace(/\W/g, '')}`;
}
