import { isAudible } from "@/lib/autoscroll";

function buildSquareWave(amplitude) {
  return Float32Array.from({ length: 4410 }, (_, index) => (index % 2 ? amplitude : -amplitude));
}

test.each([
  ["-44.9 dBFS is audible", buildSquareWave(0.00569), true],
  ["-45.1 dBFS is silent", buildSquareWave(0.00556), false],
  ["digital silence is silent", buildSquareWave(0), false],
  ["an empty buffer is silent", new Float32Array(0), false],
  ["one click at -20 dBFS is silent", new Float32Array(4410).fill(0.1, 0, 1), false],
])("%s", (_name, samples, expected) => {
  expect(isAudible(samples)).toBe(expected);
});
