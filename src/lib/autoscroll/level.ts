const SILENCE_THRESHOLD_DBFS = -45;

/** The RMS level of samples in -1..1, in dBFS. Digital silence is -Infinity. */
function measureLevel(samples: Float32Array): number {
  const sumOfSquares = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return 20 * Math.log10(Math.sqrt(sumOfSquares / samples.length));
}

/** Whether a microphone buffer is loud enough to count as playing. An empty buffer is not. */
export function isAudible(samples: Float32Array): boolean {
  return measureLevel(samples) >= SILENCE_THRESHOLD_DBFS;
}
