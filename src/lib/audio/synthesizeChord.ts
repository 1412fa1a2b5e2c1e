import { Midi } from "tonal";

import type { Instrument } from "@/lib/voicings";

import { toSampleCount } from "./pcm";
import { mixString } from "./stringModel";
import { TIMBRES } from "./timbres";

const DURATION_SECONDS = 1.8;
const RELEASE_SECONDS = 0.5;
const PEAK_AMPLITUDE = 0.9;
const CENTS_PER_SEMITONE = 100;

function getPeakAmplitude(samples: Float32Array): number {
  let peak = 0;
  for (let index = samples.length - 1; index >= 0; index--) {
    const sample = samples[index] ?? 0;
    if (sample > peak || -sample > peak) peak = Math.abs(sample);
  }
  return peak;
}

/** Scales `samples` in place by `gain`, fading to zero at the end. */
function applyGainAndRelease(samples: Float32Array, gain: number): void {
  const releaseSampleCount = toSampleCount(RELEASE_SECONDS);
  const lastIndex = samples.length - 1;
  for (let index = 0; index <= lastIndex; index++) {
    const remainingCount = lastIndex - index;
    const release = remainingCount < releaseSampleCount ? remainingCount / releaseSampleCount : 1;
    samples[index] = (samples[index] ?? 0) * gain * release;
  }
}

/** Mono samples in -1..1 at SAMPLE_RATE_HZ. `midiNotes` start in the given order. */
export function synthesizeChord(
  midiNotes: readonly number[],
  instrument: Instrument,
): Float32Array {
  const timbre = TIMBRES[instrument];
  const samples = new Float32Array(toSampleCount(DURATION_SECONDS));
  midiNotes.forEach((midiNote, noteIndex) => {
    const output = samples.subarray(toSampleCount(noteIndex * timbre.noteDelaySeconds));
    for (const cents of timbre.detuneCents) {
      mixString(output, Midi.midiToFreq(midiNote + cents / CENTS_PER_SEMITONE), timbre);
    }
  });
  const peak = getPeakAmplitude(samples);
  if (peak > 0) applyGainAndRelease(samples, PEAK_AMPLITUDE / peak);
  return samples;
}
