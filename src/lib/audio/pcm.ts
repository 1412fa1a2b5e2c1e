/** Covers the audible harmonics of these instruments at half the cost of 48 kHz. */
export const SAMPLE_RATE_HZ = 24_000;

export function toSampleCount(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE_HZ);
}
