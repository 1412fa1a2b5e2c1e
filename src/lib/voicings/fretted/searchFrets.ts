import { type SpelledNote, toPitchClass } from "@/lib/chords";
import type { FrettedQuery } from "@/lib/voicings/types";

import { MUTED, OPEN } from "./frets";
import type { SearchRules } from "./searchRules";

const MAX_FRET_SPAN = 3;

interface StringNote {
  fret: number;
  isOpen: boolean;
  pitch: number;
  /** The mask of the note's pitch class alone. */
  pitchClassBit: number;
}

/** Summary of the strings assigned so far. */
interface SearchState {
  /** The required pitch classes that do not sound yet, and their number. */
  missingMask: number;
  missingCount: number;
  soundingCount: number;
  /** 0 until a string is pressed. */
  highestFret: number;
  /** Bounds for the remaining strings. */
  maxFret: number;
  minPitch: number;
  canMuteInnerString: boolean;
}

/** A set of pitch classes as an integer, where bit n stands for pitch class n. */
function toMask(notes: readonly SpelledNote[]): number {
  return notes.reduce((mask, note) => mask | (1 << note.pitchClass), 0);
}

function listAllowedNotes(openPitch: number, allowedMask: number, maxFret: number): StringNote[] {
  const notes: StringNote[] = [];
  for (let fret = OPEN; fret <= maxFret; fret++) {
    const pitch = openPitch + fret;
    const pitchClassBit = 1 << toPitchClass(pitch);
    const isAllowed = (allowedMask & pitchClassBit) !== 0;
    if (isAllowed) notes.push({ fret, isOpen: fret === OPEN, pitch, pitchClassBit });
  }
  return notes;
}

/** Returns null if `note` lies below the bass or out of the hand's reach. */
function addNote(
  state: SearchState,
  note: StringNote,
  isBass: boolean,
  rules: SearchRules,
): SearchState | null {
  const highestFret = Math.max(state.highestFret, note.fret);
  // An open string limits the position only on the treble side of a pressed string.
  const openStringMaxFret = highestFret > 0 ? rules.maxFretWithOpenTreble : state.maxFret;
  const maxFret = Math.min(
    state.maxFret,
    note.isOpen ? openStringMaxFret : note.fret + MAX_FRET_SPAN,
  );
  if (highestFret > maxFret || note.pitch < state.minPitch) return null;
  const wasMissing = (state.missingMask & note.pitchClassBit) !== 0;
  return {
    missingMask: state.missingMask & ~note.pitchClassBit,
    missingCount: state.missingCount - (wasMissing ? 1 : 0),
    soundingCount: state.soundingCount + 1,
    highestFret,
    maxFret,
    minPitch: isBass ? note.pitch : state.minPitch,
    canMuteInnerString: state.canMuteInnerString,
  };
}

/**
 * Lists every fret combination that sounds only notes of the chord and satisfies `rules` and the
 * bass, span and muting rules. Fingers are not considered.
 */
export function searchFrets(query: FrettedQuery, rules: SearchRules): number[][] {
  const { chord, tuning } = query;
  const isGuitar = query.instrument === "guitar";
  const bassMask = toMask([chord.bass ?? chord.root]);
  const allowedMask = toMask(chord.tones) | bassMask;
  const notesByString = tuning.map((openPitch) =>
    listAllowedNotes(openPitch, allowedMask, rules.maxFret),
  );
  const frets = tuning.map(() => MUTED);
  const results: number[][] = [];

  /** Tries each note of one string. Later strings are muted in `frets` until they are visited. */
  function visitString(stringIndex: number, state: SearchState, canBeOpen: boolean): void {
    const notes = notesByString[stringIndex];
    if (!notes || state.missingCount > tuning.length - stringIndex) return;
    const isBass = isGuitar && state.soundingCount === 0;
    for (const note of notes) {
      if (note.fret > state.maxFret) break;
      if ((isBass && note.pitchClassBit !== bassMask) || (note.isOpen && !canBeOpen)) continue;
      const next = addNote(state, note, isBass, rules);
      if (!next) continue;
      frets[stringIndex] = note.fret;
      if (next.missingCount === 0 && next.soundingCount >= rules.minStringCount) {
        results.push(frets.slice());
      }
      visitString(stringIndex + 1, next, true);
      if (next.canMuteInnerString && (rules.canMuteAnyInnerString || (isBass && !note.isOpen))) {
        // A muted inner string needs a finger on an adjacent string to damp it.
        visitString(stringIndex + 2, { ...next, canMuteInnerString: false }, !note.isOpen);
      }
    }
    frets[stringIndex] = MUTED;
  }

  const initialState: SearchState = {
    missingMask: toMask(rules.requiredNotes),
    missingCount: new Set(rules.requiredNotes.map((note) => note.pitchClass)).size,
    soundingCount: 0,
    highestFret: 0,
    maxFret: rules.maxFret,
    minPitch: 0,
    canMuteInnerString: isGuitar,
  };
  tuning.forEach((_, firstStringIndex) => visitString(firstStringIndex, initialState, true));
  return results;
}
