import { isAdditive } from '../problems/operands';
import { listAvailableTechniques } from '../problems/techniqueFocus';
import type { Technique } from '../problems/types';
import {
  DISPLAY_TIMES_MS,
  type DisplayTimeMs,
  type SessionMode,
  type SessionSetup,
  STANDARD_DISPLAY_TIMES_MS,
} from './setup';

export function isReadingDrill(
  mode: SessionMode,
  setup: SessionSetup,
): boolean {
  return mode === 'anzan' && setup.variant === 'readBeads';
}

/** Tests whether the session flashes its problems and takes typed answers. */
export function isFlashed(mode: SessionMode, setup: SessionSetup): boolean {
  return (
    mode === 'anzan' &&
    (setup.variant === 'flash' || setup.variant === 'readBeads')
  );
}

/** Returns Infinity for a mode that has no countdown. */
export function getTimeLimitMs(mode: SessionMode, setup: SessionSetup): number {
  return mode === 'challenge' ? setup.durationSec * 1000 : Infinity;
}

export function hasOperandCountChoice(
  mode: SessionMode,
  setup: SessionSetup,
): boolean {
  return (
    mode !== 'challenge' &&
    !isReadingDrill(mode, setup) &&
    isAdditive(setup.operation)
  );
}

export function listTechniqueChoices(
  mode: SessionMode,
  setup: SessionSetup,
): Technique[] {
  return hasOperandCountChoice(mode, setup)
    ? listAvailableTechniques(setup)
    : [];
}

function listDisplayTimeChoices(setup: SessionSetup): readonly DisplayTimeMs[] {
  return setup.hasExpertSpeeds ? DISPLAY_TIMES_MS : STANDARD_DISPLAY_TIMES_MS;
}

/**
 * Replaces each choice that the other choices rule out. The form stores the
 * raw choices, so one that is ruled out returns when it applies again.
 */
export function resolveSetup(
  mode: SessionMode,
  setup: SessionSetup,
): SessionSetup {
  const { technique, displayTimeMs } = setup;
  return {
    ...setup,
    operandCount: hasOperandCountChoice(mode, setup) ? setup.operandCount : 2,
    technique:
      technique && listTechniqueChoices(mode, setup).includes(technique)
        ? technique
        : null,
    displayTimeMs: listDisplayTimeChoices(setup).includes(displayTimeMs)
      ? displayTimeMs
      : STANDARD_DISPLAY_TIMES_MS[0],
  };
}
