// Synthesises the app's chimes into assets/sounds: `npm run sounds`.
import { writeFileSync } from 'node:fs';

import type { SoundName } from '@/device/sounds';

const SAMPLE_RATE = 22_050;
const FADE_OUT_SECONDS = 0.15;

// Phone speakers give little below 400 Hz, so every tune stays above it.
const hertz = { C5: 523.25, D5: 587.33, E5: 659.26, G5: 783.99, C6: 1046.5, E6: 1318.51 };

/** Times are in seconds. */
interface Tune {
  notes: [pitch: keyof typeof hertz, start: number][];
  length: number;
  attack: number;
  decay: number;
  /** The strength of the overtones, from 0 to 1. */
  brightness: number;
  /** The loudest sample, as a share of full scale. */
  peak: number;
}

const tunes: Record<SoundName, Tune> = {
  done: {
    notes: [
      ['G5', 0],
      ['C6', 0.11],
    ],
    length: 0.62,
    attack: 0.006,
    decay: 0.14,
    brightness: 0.35,
    peak: 0.6,
  },
  timeUp: {
    notes: [
      ['D5', 0],
      ['E5', 0.36],
    ],
    length: 1.3,
    attack: 0.04,
    decay: 0.26,
    brightness: 0.12,
    peak: 0.38,
  },
  finish: {
    notes: [
      ['C5', 0],
      ['E5', 0.11],
      ['G5', 0.22],
      ['C6', 0.33],
      ['G5', 0.5],
      ['E6', 0.5],
    ],
    length: 1.3,
    attack: 0.006,
    decay: 0.22,
    brightness: 0.3,
    peak: 0.65,
  },
  goodnight: {
    notes: [
      ['G5', 0],
      ['E5', 0.4],
      ['D5', 0.8],
      ['C5', 1.25],
    ],
    length: 2.5,
    attack: 0.03,
    decay: 0.36,
    brightness: 0.08,
    peak: 0.26,
  },
};

/** Rises from 0 to 1 with no corner at either end, since a corner is heard as a click. */
function ease(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

/** A struck bar, whose overtones die away sooner than its note. */
function strike(frequency: number, time: number, { attack, decay, brightness }: Tune): number {
  if (time < 0) return 0;
  let level = 0;
  for (const harmonic of [1, 2, 3, 4]) {
    const strength = brightness ** (harmonic - 1) * Math.exp((-time * harmonic) / decay);
    level += strength * Math.sin(2 * Math.PI * frequency * harmonic * time);
  }
  return level * ease(time / attack);
}

function synthesise(tune: Tune): number[] {
  const samples = Array.from({ length: Math.round(tune.length * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const mix = tune.notes.reduce((sum, [pitch, start]) => sum + strike(hertz[pitch], time - start, tune), 0);
    return mix * ease((tune.length - time) / FADE_OUT_SECONDS);
  });
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / loudest) * tune.peak);
}

function toMonoWav(samples: number[]): Buffer {
  const headerBytes = 44;
  const wav = Buffer.alloc(headerBytes + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // bytes in the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channels
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28); // bytes a second
  wav.writeUInt16LE(2, 32); // bytes a sample
  wav.writeUInt16LE(16, 34); // bits a sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 32_767), headerBytes + index * 2));
  return wav;
}

for (const [name, tune] of Object.entries(tunes)) {
  writeFileSync(`assets/sounds/${name}.wav`, toMonoWav(synthesise(tune)));
}
