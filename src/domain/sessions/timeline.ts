const COUNTDOWN_BEAT_MS = 700;
const COUNTDOWN_BEAT_COUNT = 3;
const MAX_BLANK_MS = 150;
/** The pause between the countdown and the first number. */
const LEAD_IN_MS = 400;
/** A cue starts on the frame nearest to its schedule, at 60 Hz. */
const HALF_FRAME_MS = 8;
const MAX_LATENESS_MS = 100;

export type Cue = { durationMs: number } & (
  | { kind: 'countdown'; beat: number }
  | { kind: 'operand'; operandIndex: number }
  /** `shownCount` is the number of operands shown so far. */
  | { kind: 'blank'; shownCount: number }
);

export const COUNTDOWN_CUES: readonly Cue[] = Array.from(
  { length: COUNTDOWN_BEAT_COUNT },
  (_, beatIndex) => ({
    kind: 'countdown',
    beat: COUNTDOWN_BEAT_COUNT - beatIndex,
    durationMs: COUNTDOWN_BEAT_MS,
  }),
);

/** The blank after each number makes 7 then 7 read as two numbers. */
export function getBlankMs(displayTimeMs: number): number {
  return Math.min(MAX_BLANK_MS, displayTimeMs / 2);
}

export function listFlashCues(
  operandCount: number,
  displayTimeMs: number,
): Cue[] {
  const operandCues = Array.from(
    { length: operandCount },
    (_, operandIndex): Cue[] => [
      { kind: 'operand', operandIndex, durationMs: displayTimeMs },
      {
        kind: 'blank',
        shownCount: operandIndex + 1,
        durationMs: getBlankMs(displayTimeMs),
      },
    ],
  );
  return [
    ...COUNTDOWN_CUES,
    { kind: 'blank', shownCount: 0, durationMs: LEAD_IN_MS },
    ...operandCues.flat(),
  ];
}

/** `cueIndex` is `cues.length` after the last cue. `onsetMs` is scheduled, not observed. */
export type TimelinePosition = { cueIndex: number; onsetMs: number };

/**
 * Returns the position for the frame at `nowMs`. Each onset is the previous
 * scheduled onset plus a duration, so frame jitter does not accumulate. It
 * advances by one cue at most; after a stall the schedule restarts at `nowMs`,
 * so the late cue still gets its full duration.
 */
export function advanceTimeline(
  cues: readonly Cue[],
  position: TimelinePosition,
  nowMs: number,
): TimelinePosition {
  const cue = cues[position.cueIndex];
  if (!cue) {
    return position;
  }
  const scheduledMs = position.onsetMs + cue.durationMs;
  const latenessMs = nowMs - scheduledMs;
  if (latenessMs < -HALF_FRAME_MS) {
    return position;
  }
  const cueIndex = position.cueIndex + 1;
  const nextDurationMs = cues[cueIndex]?.durationMs ?? 0;
  const isStall = latenessMs > Math.min(MAX_LATENESS_MS, nextDurationMs / 2);
  return { cueIndex, onsetMs: isStall ? nowMs : scheduledMs };
}
