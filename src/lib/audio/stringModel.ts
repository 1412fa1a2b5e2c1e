import { SAMPLE_RATE_HZ, toSampleCount } from "./pcm";
import type { Timbre } from "./timbres";

const MAX_HARMONIC_COUNT = 24;
const MAX_HARMONIC_FREQUENCY_HZ = 6000;
const ATTACK_SECONDS = 0.004;
/** A first-order all-pass filter is most accurate for delays of 0.5 to 1.5 samples. */
const MIN_ALL_PASS_DELAY_SAMPLES = 0.5;

/** One period of the string's initial waveform. A sum of sines has no DC offset. */
function createExcitation(sampleCount: number, frequencyHz: number, timbre: Timbre): Float32Array {
  const samples = new Float32Array(sampleCount);
  const harmonicCount = Math.min(
    MAX_HARMONIC_COUNT,
    Math.ceil(MAX_HARMONIC_FREQUENCY_HZ / frequencyHz),
  );
  for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
    const amplitude =
      Math.sin(Math.PI * harmonic * timbre.excitationPosition) / harmonic ** timbre.harmonicRolloff;
    const phaseStep = (2 * Math.PI * harmonic) / sampleCount;
    for (let index = 0; index < sampleCount; index++) {
      samples[index] = (samples[index] ?? 0) + amplitude * Math.sin(phaseStep * index);
    }
  }
  return samples;
}

/**
 * Adds one Karplus-Strong string to `output`. The period is the sum of three delays: the delay
 * line, the low-pass loop filter, and an all-pass filter that supplies the fractional sample.
 */
export function mixString(output: Float32Array, frequencyHz: number, timbre: Timbre): void {
  const loopDelay = SAMPLE_RATE_HZ / frequencyHz - timbre.damping;
  const lineLength = Math.floor(loopDelay - MIN_ALL_PASS_DELAY_SAMPLES);
  const allPassDelay = loopDelay - lineLength;
  const allPassCoefficient = (1 - allPassDelay) / (1 + allPassDelay);
  const loopGain = Math.exp(-1 / (frequencyHz * timbre.decaySeconds));
  const currentWeight = loopGain * (1 - timbre.damping);
  const previousWeight = loopGain * timbre.damping;
  const attackSampleCount = toSampleCount(ATTACK_SECONDS);
  const delayLine = createExcitation(lineLength, frequencyHz, timbre);
  const sampleCount = output.length;

  let previousSample = 0;
  let previousLowPassed = 0;
  let allPassed = 0;
  for (let index = 0; index < sampleCount; index++) {
    const lineIndex = index % lineLength;
    const sample = delayLine[lineIndex] ?? 0;
    const lowPassed = currentWeight * sample + previousWeight * previousSample;
    allPassed = allPassCoefficient * (lowPassed - allPassed) + previousLowPassed;
    delayLine[lineIndex] = allPassed;
    previousSample = sample;
    previousLowPassed = lowPassed;
    const envelopedSample =
      index < attackSampleCount ? (sample * index) / attackSampleCount : sample;
    output[index] = (output[index] ?? 0) + envelopedSample;
  }
}
