import { writeFileSync } from 'node:fs';

import {
  createNoiseBurst,
  createStrike,
  delaySignal,
  encodeWav,
  mixSignals,
  renderSamples,
  type Signal,
} from './synthesis';

/** A hardwood bead against the beam: inharmonic bead modes over two frame modes. */
function createClick(): Signal {
  const modes = [
    { frequencyHz: 540, decaySec: 0.009, gain: 0.3 },
    { frequencyHz: 1130, decaySec: 0.007, gain: 0.55 },
    { frequencyHz: 2180, decaySec: 0.005, gain: 1 },
    { frequencyHz: 3370, decaySec: 0.0035, gain: 0.6 },
    { frequencyHz: 5240, decaySec: 0.002, gain: 0.3 },
  ];
  return mixSignals([
    createStrike(modes, 0.0001),
    createNoiseBurst(0.6, 0.0012),
  ]);
}

/** A marimba-like note, with overtones at 2 and 4 times `frequencyHz`. */
function createNote(frequencyHz: number, decaySec: number): Signal {
  const modes = [
    { frequencyHz, decaySec, gain: 1 },
    { frequencyHz: frequencyHz * 2, decaySec: decaySec / 2, gain: 0.2 },
    { frequencyHz: frequencyHz * 4, decaySec: decaySec / 6, gain: 0.12 },
  ];
  return createStrike(modes, 0.003);
}

/** A rising major triad: C5, E5, G5. */
function createSuccess(): Signal {
  return mixSignals([
    createNote(523.25, 0.07),
    delaySignal(createNote(659.25, 0.07), 0.07),
    delaySignal(createNote(783.99, 0.09), 0.14),
  ]);
}

/** A falling minor third, G4 to E4: low, but within a phone speaker's range. */
function createError(): Signal {
  return mixSignals([
    createNote(392, 0.05),
    delaySignal(createNote(329.63, 0.06), 0.12),
  ]);
}

// The click's peak leaves headroom for simultaneous clicks.
const samplesByName = {
  click: renderSamples(createClick(), 0.05, 0.45),
  success: renderSamples(createSuccess(), 0.6, 0.5),
  error: renderSamples(createError(), 0.42, 0.4),
};

for (const [name, samples] of Object.entries(samplesByName)) {
  const outputPath = `assets/sounds/${name}.wav`;
  writeFileSync(outputPath, encodeWav(samples));
  console.log(`Wrote ${outputPath}`);
}
