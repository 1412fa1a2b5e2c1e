import type { ChordTone, Degree, SpelledNote } from "@/lib/chords";
import { isExtendedChord } from "@/lib/voicings/tones";
import type { FrettedQuery } from "@/lib/voicings/types";

const MIN_REQUIRED_NOTE_COUNT = 2;

/** The order in which required degrees are dropped; unlisted degrees are never dropped. */
const OMISSION_ORDER: Degree[] = [
  "fifth",
  "root",
  "ninth",
  "eleventh",
  "sharpEleventh",
  "flatThirteenth",
  "thirteenth",
  "sharpNinth",
  "flatNinth",
  "sixth",
  "flatSixth",
  "sharpFifth",
  "flatFifth",
  "second",
  "fourth",
];

function listRequiredTones({ chord, instrument, tuning }: FrettedQuery): ChordTone[] {
  const tones = chord.tones.filter((tone) => !tone.isOptional);
  const canOmitRoot =
    instrument === "ukulele" && isExtendedChord(chord) && tones.length >= tuning.length;
  return canOmitRoot ? tones.filter((tone) => tone.degree !== "root") : tones;
}

/**
 * The notes that a voicing must sound, then successively smaller sets for a chord that exceeds
 * the strings or fingers. Every set has the slash note.
 */
export function listRequiredNoteSets(query: FrettedQuery): SpelledNote[][] {
  const { bass } = query.chord;
  let tones = listRequiredTones(query);
  const toneSets = [tones];
  for (const degree of OMISSION_ORDER) {
    if (tones.length + (bass ? 1 : 0) <= MIN_REQUIRED_NOTE_COUNT) break;
    if (!tones.some((tone) => tone.degree === degree)) continue;
    tones = tones.filter((tone) => tone.degree !== degree);
    toneSets.push(tones);
  }
  return bass ? toneSets.map((toneSet) => [...toneSet, bass]) : toneSets;
}
