const SAMPLE_RATE_HZ = 44100;

const FADE_OUT_SEC = 0.008;
const WAV_HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;

/** The amplitude at `timeSec` seconds after the start. */
export type Signal = (timeSec: number) => number;

/** One resonance of a struck body. `decaySec` is the time to fall to 1/e. */
type Mode = { frequencyHz: number; decaySec: number; gain: number };

export function mixSignals(signals: Signal[]): Signal {
  return timeSec => signals.reduce((sum, signal) => sum + signal(timeSec), 0);
}

export function delaySignal(signal: Signal, delaySec: number): Signal {
  return timeSec => (timeSec < delaySec ? 0 : signal(timeSec - delaySec));
}

/** Returns the sum of damped sinusoids. A longer `attackSec` is a softer strike. */
export function createStrike(modes: Mode[], attackSec: number): Signal {
  return mixSignals(
    modes.map(
      ({ frequencyHz, decaySec, gain }) =>
        timeSec =>
          gain *
          (1 - Math.exp(-timeSec / attackSec)) *
          Math.exp(-timeSec / decaySec) *
          Math.sin(2 * Math.PI * frequencyHz * timeSec),
    ),
  );
}

/** Returns decaying white noise. A fixed-seed Lehmer generator keeps it reproducible. */
export function createNoiseBurst(gain: number, decaySec: number): Signal {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return timeSec => {
    state = (state * 48271) % modulus;
    return gain * Math.exp(-timeSec / decaySec) * ((2 * state) / modulus - 1);
  };
}

/** Samples `signal`, fades out its end and normalizes it to `peakAmplitude`. */
export function renderSamples(
  signal: Signal,
  durationSec: number,
  peakAmplitude: number,
): number[] {
  const sampleCount = Math.round(durationSec * SAMPLE_RATE_HZ);
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const fadeGain = Math.min(1, (durationSec - timeSec) / FADE_OUT_SEC);
    return signal(timeSec) * fadeGain;
  });
  const scale = peakAmplitude / Math.max(...samples.map(Math.abs));
  return samples.map(sample => sample * scale);
}

/** Encodes `samples` in [-1, 1] as a 16-bit mono PCM WAV file. */
export function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Format chunk size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    const offset = WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE;
    file.writeInt16LE(Math.round(sample * 32767), offset);
  });
  return file;
}
