import { SAMPLE_RATE_HZ } from "./pcm";

const HEADER_BYTES = 44;
const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT_CODE = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const BITS_PER_SAMPLE = 16;
const MAX_INT16 = 32_767;
const LITTLE_ENDIAN = true;

/** The numbers are the byte offsets of the fields in a RIFF WAVE header. */
function writeHeader(view: DataView): void {
  const bytes = new Uint8Array(view.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode("RIFF"), 0);
  view.setUint32(4, view.byteLength - CHUNK_HEADER_BYTES, LITTLE_ENDIAN);
  bytes.set(encoder.encode("WAVEfmt "), 8);
  view.setUint32(16, FORMAT_CHUNK_BYTES, LITTLE_ENDIAN);
  view.setUint16(20, PCM_FORMAT_CODE, LITTLE_ENDIAN);
  view.setUint16(22, CHANNEL_COUNT, LITTLE_ENDIAN);
  view.setUint32(24, SAMPLE_RATE_HZ, LITTLE_ENDIAN);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, LITTLE_ENDIAN);
  view.setUint16(32, BYTES_PER_SAMPLE, LITTLE_ENDIAN);
  view.setUint16(34, BITS_PER_SAMPLE, LITTLE_ENDIAN);
  bytes.set(encoder.encode("data"), 36);
  view.setUint32(40, view.byteLength - HEADER_BYTES, LITTLE_ENDIAN);
}

/** Encodes mono `samples` in -1..1 as a 16-bit PCM WAV file. */
export function encodeWav(samples: Float32Array): Uint8Array<ArrayBuffer> {
  const sampleCount = samples.length;
  const bytes = new Uint8Array(HEADER_BYTES + sampleCount * BYTES_PER_SAMPLE);
  const view = new DataView(bytes.buffer);
  writeHeader(view);
  for (let index = 0; index < sampleCount; index++) {
    view.setInt16(
      HEADER_BYTES + index * BYTES_PER_SAMPLE,
      (samples[index] ?? 0) * MAX_INT16,
      LITTLE_ENDIAN,
    );
  }
  return bytes;
}
