import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import { analyse } from "chardet";

/** chardet gives UTF-8 with a few invalid bytes this score, and can score Latin-1 above it. */
const MIN_UTF8_CONFIDENCE = 80;
/** chardet blocks Hermes for about 9 ms a kilobyte, so it gets only a sample. */
const SAMPLE_BYTES = 16_384;
/** A decoding error, or a control character of UTF-16 or ISO-2022. */
// oxlint-disable-next-line no-control-regex
const NOT_UTF8_PATTERN = /[\ufffd\0\u001b]/;

function detectEncoding(sample: Uint8Array): string {
  const matches = analyse(sample);
  const utf8Match = matches.find(
    ({ name, confidence }) => name === "UTF-8" && confidence >= MIN_UTF8_CONFIDENCE,
  );
  return (utf8Match ?? matches[0])?.name ?? "UTF-8";
}

/** Decodes by the byte order mark or as UTF-8, and otherwise in the encoding that chardet detects. */
export function decodeText(bytes: Uint8Array): string {
  const unicodeText = legacyHookDecode(bytes);
  const errorIndex = unicodeText.search(NOT_UTF8_PATTERN);
  if (errorIndex === -1) return unicodeText;

  const sampleStart = Math.max(0, errorIndex - SAMPLE_BYTES / 2);
  const encoding = detectEncoding(bytes.subarray(sampleStart, sampleStart + SAMPLE_BYTES));
  return legacyHookDecode(bytes, normalizeEncoding(encoding) ?? undefined);
}
