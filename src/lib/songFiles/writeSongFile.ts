import { formatChordPro, removeFields } from "@/lib/sheets";

import type { SongFields } from "./types";

const FIELD_NAMES = ["title", "artist", "key"] as const;
const EXTENSION = ".cho";
const BYTE_ORDER_MARK = "\ufeff";
const NON_ASCII_PATTERN = /[^ -~\n]/;
const FALLBACK_STEM = "Song";
/** At four bytes a character, the name stays below the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 60;
/** Reserved by a file system or in a file URI, or invisible. */
const UNSAFE_CHARACTER_PATTERN = /[/\\:*?"<>|#%[\]{}^`\p{Cc}\p{Cf}]/gu;
const WINDOWS_DEVICE_PATTERN = /^(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$)/i;

interface SongFile {
  fileName: string;
  text: string;
}

/** Writes a song as ChordPro. Its fields replace the title, artist and key that its body states. */
export function writeSongFile(song: SongFields): SongFile {
  const names = FIELD_NAMES.filter((name) => song[name]?.trim());
  const header = names.map((name) => `{${name}: ${collapseSpaces(song[name] ?? "")}}`).join("\n");
  const body = formatChordPro(removeFields(song.body, names));
  const text = `${header}\n\n${body}\n`;
  // Readers guess a file's encoding, and a few accents are too little evidence for UTF-8.
  const signature = NON_ASCII_PATTERN.test(text) ? BYTE_ORDER_MARK : "";
  return { fileName: createFileName(song.title), text: signature + text };
}

function createFileName(title: string): string {
  const safeTitle = collapseSpaces(title.replace(UNSAFE_CHARACTER_PATTERN, " "));
  const shortTitle = [...safeTitle].slice(0, MAX_STEM_LENGTH).join("");
  const stem = shortTitle.replace(/^[. ]+|[. ]+$/g, "") || FALLBACK_STEM;
  return (WINDOWS_DEVICE_PATTERN.test(stem) ? `${FALLBACK_STEM} ${stem}` : stem) + EXTENSION;
}

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}
