import { useLayoutEffect } from 'react';
import type { AbacusController } from '../../components/abacus/abacusController';
import { useAbacus } from '../../components/abacus/useAbacus';
import type { Session } from './useSession';

/** Returns an abacus that clears, and drops its touches, for each new problem. */
export function useSessionAbacus({ problemIndex }: Session): AbacusController {
  const controller = useAbacus();
  useLayoutEffect(() => {
    if (problemIndex > 0) {
      controller.setValue(0);
    }
  }, [controller, problemIndex]);
  return controller;
}
