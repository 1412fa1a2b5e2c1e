import { encodeWav } from "@/lib/audio";

const wav = Buffer.from(encodeWav(Float32Array.of(0, 1, -1)));

test("the chunks have their identifiers and sizes", () => {
  const identifiers = [0, 8, 12, 36].map((offset) => wav.toString("ascii", offset, offset + 4));
  expect(identifiers).toEqual(["RIFF", "WAVE", "fmt ", "data"]);
  expect([4, 16, 40].map((offset) => wav.readUInt32LE(offset))).toEqual([42, 16, 6]);
});

test("the format is mono 16-bit PCM at 24 kHz", () => {
  expect([20, 22, 32, 34].map((offset) => wav.readUInt16LE(offset))).toEqual([1, 1, 2, 16]);
  expect([24, 28].map((offset) => wav.readUInt32LE(offset))).toEqual([24_000, 48_000]);
});

test("samples are scaled to signed 16-bit integers", () => {
  expect([44, 46, 48].map((offset) => wav.readInt16LE(offset))).toEqual([0, 32_767, -32_767]);
});
