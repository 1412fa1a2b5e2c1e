import { MAX_ARTIST_LENGTH, MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from "@/lib/limits";
import { splitSongs } from "@/lib/sheets";

import { decodeText } from "./decodeText";
import { readSong } from "./readSong";
import type { FileRefusal, SongFields, SongFileResult } from "./types";

/** Holds the longest body in any encoding, or a songbook of about a thousand songs. */
export const MAX_FILE_BYTES = 2_000_000;

/** PDF, RTF, PostScript, HTML and XML consist of printable characters, but are not plain text. */
const DOCUMENT_SIGNATURE_PATTERN = /^\s*(?:%PDF-|\{\\rtf|%!PS|<!doctype|<html|<\?xml|<svg)/i;
const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\t\n\v\f\r]/gu;
const SAMPLE_LENGTH = 2000;
/** A text file may hold a stray control character, such as the end-of-file mark of DOS. */
const MAX_CONTROL_CHARACTER_SHARE = 0.02;

/**
 * Reads a ChordPro, OnSong or plain text file into its songs, or gives the reason for refusing it.
 */
export function readSongFile(fileName: string, bytes: Uint8Array): SongFileResult {
  if (bytes.length > MAX_FILE_BYTES) {
    return refuseFile({ reason: "fileTooLarge", limit: MAX_FILE_BYTES });
  }

  const text = decodeText(bytes);
  if (!isPlainText(text)) return refuseFile({ reason: "notText" });

  const songs = splitSongs(text).flatMap((songText) => readSong(songText, fileName) ?? []);
  if (songs.length === 0) return refuseFile({ reason: "empty" });

  const refusal = songs.map(checkLimits).find((result) => result !== null);
  return refusal ? refuseFile(refusal) : { status: "read", songs };
}

function refuseFile(refusal: FileRefusal): SongFileResult {
  return { status: "refused", refusal };
}

function isPlainText(text: string): boolean {
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (DOCUMENT_SIGNATURE_PATTERN.test(sample)) return false;
  const controlCount = sample.match(CONTROL_CHARACTER_PATTERN)?.length ?? 0;
  return controlCount <= Math.max(1, sample.length * MAX_CONTROL_CHARACTER_SHARE);
}

function checkLimits({ title, artist, body }: SongFields): FileRefusal | null {
  if (body.length > MAX_BODY_LENGTH) return { reason: "bodyTooLong", limit: MAX_BODY_LENGTH };
  if (title.length > MAX_TITLE_LENGTH) return { reason: "titleTooLong", limit: MAX_TITLE_LENGTH };
  if (artist && artist.length > MAX_ARTIST_LENGTH) {
    return { reason: "artistTooLong", limit: MAX_ARTIST_LENGTH };
  }
  return null;
}
