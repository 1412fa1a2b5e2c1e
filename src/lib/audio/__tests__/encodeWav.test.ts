import { encodeWav } from "@/lib/audio";

const wav = Buffer.from(encodeWav(Float32Array.of(0, 1, -1)));

test.each([
  ["RIFF", 0],
  ["WAVE", 8],
  ["fmt ", 12],
  ["data", 36],
])("the identifier %j is at byte %i", (identifier, offset) => {
  expect(wav.toString("ascii", offset, offset + 4)).toBe(identifier);
});

test.each([
  { field: "RIFF chunk size", offset: 4, byteCount: 4, expected: 42 },
  { field: "format chunk size", offset: 16, byteCount: 4, expected: 16 },
  { field: "format code", offset: 20, byteCount: 2, expected: 1 },
  { field: "channel count", offset: 22, byteCount: 2, expected: 1 },
  { field: "sample rate", offset: 24, byteCount: 4, expected: 24_000 },
  { field: "byte rate", offset: 28, byteCount: 4, expected: 48_000 },
  { field: "block size", offset: 32, byteCount: 2, expected: 2 },
  { field: "bit depth", offset: 34, byteCount: 2, expected: 16 },
  { field: "data chunk size", offset: 40, byteCount: 4, expected: 6 },
])("the $field is $expected", ({ offset, byteCount, expected }) => {
  expect(wav.readUIntLE(offset, byteCount)).toBe(expected);
});

test("samples are scaled to signed 16-bit integers", () => {
  expect([44, 46, 48].map((offset) => wav.readInt16LE(offset))).toEqual([0, 32_767, -32_767]);
});
