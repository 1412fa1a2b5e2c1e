import { findChordNote } from "@/lib/voicings/tones";
import { listStringNames, STANDARD_TUNINGS } from "@/lib/voicings/tunings";
import type {
  Fingering,
  FrettedQuery,
  FrettedVoicing,
  VoicingDefinition,
} from "@/lib/voicings/types";

import { assignFingers } from "./assignFingers";
import { findFamiliarShape } from "./familiarShapes";
import { getFretSpan, listPitches, MUTED, OPEN } from "./frets";
import { createFrettedVoicing } from "./frettedVoicings";
import { isUnobstructed, listPlacements } from "./placements";

const MAX_DEFINED_FRET = 24;
const MAX_DEFINED_FRET_SPAN = 5;

export function hasOnlyChordNotes(frets: number[], { chord, tuning }: FrettedQuery): boolean {
  return listPitches(frets, tuning).every((pitch) => findChordNote(chord, pitch));
}

function isValidFret(fret: number): boolean {
  return Number.isInteger(fret) && fret >= MUTED && fret <= MAX_DEFINED_FRET;
}

/** Ignores octaves, so low G counts as standard. */
function isStandardTuning({ instrument, tuning }: FrettedQuery): boolean {
  return listStringNames(tuning).join() === listStringNames(STANDARD_TUNINGS[instrument]).join();
}

function fitsInstrument(frets: number[], query: FrettedQuery): boolean {
  if (frets.length !== query.tuning.length || !frets.every(isValidFret)) return false;
  if (frets.every((fret) => fret === MUTED)) return false;
  if (getFretSpan(frets) > MAX_DEFINED_FRET_SPAN) return false;
  // A note outside the chord is the author's choice in standard tuning, and a mismatch in others.
  return isStandardTuning(query) || hasOnlyChordNotes(frets, query);
}

/** Whether each pressed string has a finger, and each finger holds one fret. */
function isFingeringComplete({ frets, fingers }: Fingering): boolean {
  const placements = listPlacements({ frets, fingers }).filter((placement) =>
    isUnobstructed(placement, frets),
  );
  return frets.every(
    (fret, index) =>
      fret <= OPEN ||
      placements.some(
        (placement) => placement.finger === fingers[index] && placement.fret === fret,
      ),
  );
}

function resolveFingers(
  frets: number[],
  definition: VoicingDefinition,
  query: FrettedQuery,
): number[] {
  const fingers = frets.map((fret, index) =>
    fret > OPEN ? (definition.fingers?.[index] ?? 0) : 0,
  );
  if (isFingeringComplete({ frets, fingers })) return fingers;
  return findFamiliarShape(frets, query)?.fingers ?? assignFingers(frets) ?? frets.map(() => 0);
}

/**
 * Returns null if `definition` does not fit the instrument and tuning. Absent or contradictory
 * fingers are assigned; all are 0 for a shape that four fingers cannot hold.
 */
export function buildDefinedFrettedVoicing(
  query: FrettedQuery,
  definition: VoicingDefinition,
): FrettedVoicing | null {
  const frets = [...(definition.frets ?? [])];
  if (!fitsInstrument(frets, query)) return null;
  return createFrettedVoicing({ frets, fingers: resolveFingers(frets, definition, query) }, query);
}
