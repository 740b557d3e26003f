import fc from 'fast-check';
import { DISPLAY_TIMES_MS } from './setup';
import { advanceTimeline, getBlankMs, listFlashCues } from './timeline';

const FRAME_MS = 1000 / 60;

/** Returns the time of the first frame of each cue, and that of the end. */
function listOnsets(cues, getFrameMs) {
  const onsetsMs = [0];
  let position = { cueIndex: 0, onsetMs: 0 };
  let nowMs = 0;
  for (let frameIndex = 0; position.cueIndex < cues.length; frameIndex++) {
    nowMs += getFrameMs(frameIndex);
    position = advanceTimeline(cues, position, nowMs);
    onsetsMs[position.cueIndex] ??= nowMs;
  }
  return onsetsMs;
}

test('three beats precede the numbers, and a blank follows each', () => {
  expect(
    listFlashCues(2, 500)
      .map(cue => cue.kind)
      .join(' '),
  ).toBe('countdown countdown countdown blank operand blank operand blank');
});

test.each([
  [5000, 150],
  [300, 150],
  [200, 100],
  [100, 50],
])(
  'a display time of %d ms has a blank of %d ms',
  (displayTimeMs, expected) => {
    expect(getBlankMs(displayTimeMs)).toBe(expected);
  },
);

test.each(DISPLAY_TIMES_MS)(
  'at %d ms, every cue starts within a frame of its schedule',
  displayTimeMs => {
    const cues = listFlashCues(15, displayTimeMs);
    const onsetsMs = listOnsets(cues, () => FRAME_MS);

    let scheduledMs = 0;
    cues.forEach((cue, cueIndex) => {
      expect(Math.abs(onsetsMs[cueIndex] - scheduledMs)).toBeLessThan(FRAME_MS);
      scheduledMs += cue.durationMs;
    });
  },
);

test('whatever the stalls, every cue lasts at least 30% of its duration', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...DISPLAY_TIMES_MS),
      fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 1 }),
      (displayTimeMs, frameDurationsMs) => {
        const cues = listFlashCues(5, displayTimeMs);
        const onsetsMs = listOnsets(
          cues,
          frameIndex => frameDurationsMs[frameIndex % frameDurationsMs.length],
        );
        return cues.every(
          (cue, cueIndex) =>
            onsetsMs[cueIndex + 1] - onsetsMs[cueIndex] >= cue.durationMs * 0.3,
        );
      },
    ),
  );
});
