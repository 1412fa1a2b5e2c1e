import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import { analyse } from "chardet";

/** chardet gives valid UTF-8 with few accents this score, and can score Latin-1 above it. */
const VALID_UTF8_CONFIDENCE = 80;

export function decodeText(bytes: Uint8Array): string {
  const matches = analyse(bytes);
  const utf8Match = matches.find(
    ({ name, confidence }) => name === "UTF-8" && confidence >= VALID_UTF8_CONFIDENCE,
  );
  const encodingName = (utf8Match ?? matches[0])?.name ?? "";
  return legacyHookDecode(bytes, normalizeEncoding(encodingName) ?? undefined);
}
