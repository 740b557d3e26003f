import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import { getDigit } from '../../domain/abacus/digits';
import { useFeedback } from '../../hooks/useFeedback';
import {
  type AbacusController,
  type AbacusInput,
  createAbacusController,
} from './abacusController';

export function useAbacus(initialValue = 0): AbacusController {
  const [controller] = useState(() => createAbacusController(initialValue));
  return controller;
}

/** Re-renders the caller only when the result of `select` changes. */
export function useAbacusValue<Result extends number | boolean | string>(
  controller: AbacusController,
  select: (value: number) => Result,
): Result {
  return useSyncExternalStore(controller.subscribeToChange, () =>
    select(controller.getValue()),
  );
}

export function useColumnDigit(
  controller: AbacusController,
  columnIndex: number,
): number {
  return useAbacusValue(controller, value => getDigit(value, columnIndex));
}

/** Calls `listener` after each touch-down, release and change by the user. */
export function useAbacusInput(
  controller: AbacusController,
  listener: (input: AbacusInput) => void,
): void {
  const handleInput = useEffectEvent(listener);
  useEffect(
    () => controller.subscribeToInput(input => handleInput(input)),
    [controller],
  );
}

/** Returns the action of a Clear button or a swipe. It clicks if a bead moves. */
export function useClearAbacus(controller: AbacusController): () => void {
  const feedback = useFeedback();
  return () => {
    if (controller.getValue() !== 0) {
      feedback.playClick();
    }
    controller.enterValue(0);
  };
}
