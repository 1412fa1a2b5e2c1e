import { synthesizeChord } from "@/lib/audio";

const SAMPLE_RATE_HZ = 24_000;

/** One Hann-windowed Fourier coefficient of the first second. `midiNote` may be fractional. */
function measureMagnitude(samples, midiNote) {
  const frequencyHz = 440 * 2 ** ((midiNote - 69) / 12);
  const { sin, cos, PI } = Math;
  let real = 0;
  let imaginary = 0;
  for (let index = 0; index < SAMPLE_RATE_HZ; index++) {
    const seconds = index / SAMPLE_RATE_HZ;
    const sample = samples[index] * sin(PI * seconds) ** 2;
    real += sample * cos(2 * PI * frequencyHz * seconds);
    imaginary += sample * sin(2 * PI * frequencyHz * seconds);
  }
  return Math.hypot(real, imaginary);
}

function sortByMagnitude(samples, midiNotes) {
  return midiNotes
    .map((midiNote) => ({ midiNote, magnitude: measureMagnitude(samples, midiNote) }))
    .sort((first, second) => second.magnitude - first.magnitude)
    .map(({ midiNote }) => midiNote);
}

describe.each(["guitar", "ukulele", "piano"])("%s", (instrument) => {
  test.each([38, 57, 69, 84])("MIDI note %i is within 2 cents of its pitch", (midiNote) => {
    const pitches = Array.from({ length: 41 }, (_, index) => midiNote + (index - 20) / 100);
    const [strongestPitch] = sortByMagnitude(synthesizeChord([midiNote], instrument), pitches);
    expect(Math.round(Math.abs(strongestPitch - midiNote) * 100)).toBeLessThanOrEqual(2);
  });

  test("the strongest pitches in a triad's octave are its notes", () => {
    const octave = Array.from({ length: 12 }, (_, index) => 60 + index);
    const pitches = sortByMagnitude(synthesizeChord([62, 65, 69], instrument), octave);
    expect(new Set(pitches.slice(0, 3))).toEqual(new Set([62, 65, 69]));
  });

  test("six notes peak below full scale", () => {
    const samples = synthesizeChord([40, 47, 52, 56, 59, 64], instrument);
    expect(Math.max(...samples.map(Math.abs))).toBeCloseTo(0.9);
  });

  test("the first and last samples are zero", () => {
    const samples = synthesizeChord([60, 64, 67], instrument);
    expect([samples[0], samples.at(-1)].map(Math.abs)).toEqual([0, 0]);
  });
});

test("no notes give silence", () => {
  expect(new Set(synthesizeChord([], "guitar"))).toEqual(new Set([0]));
});
