import type { FrettedInstrument } from "@/lib/voicings/types";

import { getFretSpan, getHighestFret, LAST_OPEN_POSITION_FRET, MUTED, OPEN } from "./frets";

const POSITION_COSTS_PER_FRET: Record<FrettedInstrument, number> = { guitar: 0.45, ukulele: 0.9 };
/** Each fret above it costs double. */
const LAST_LOWER_NECK_FRET = 7;
/** Indexed by the highest fret minus the lowest. */
const SPAN_COSTS: Record<FrettedInstrument, number[]> = {
  guitar: [0, 0, 0.3, 1.5],
  ukulele: [0, 0, 0.1, 0.5],
};
const UKULELE_MUTE_COST = 4;
const BASS_MUTE_COST = 0.5;
const TREBLE_MUTE_COST = 0.7;
/** The finger on the bass note damps the next string with no extra effort. */
const MUTE_AFTER_BASS_COST = 0.8;
const INNER_MUTE_COST = 3;
const HIGH_POSITION_OPEN_BASS_COST = 1.2;
const HIGH_POSITION_OPEN_STRING_COST = 2.5;
const OPEN_STRING_COST_PER_FRET = 0.4;

function getGuitarMuteCost(frets: number[]): number {
  const bassIndex = frets.findIndex((fret) => fret !== MUTED);
  let cost = bassIndex * BASS_MUTE_COST;
  let isInnerString = false;
  for (let index = frets.length - 1; index > bassIndex; index--) {
    if (frets[index] !== MUTED) isInnerString = true;
    else if (!isInnerString) cost += TREBLE_MUTE_COST;
    else if (index === bassIndex + 1 && frets[bassIndex] !== OPEN) cost += MUTE_AFTER_BASS_COST;
    else cost += INNER_MUTE_COST;
  }
  return cost;
}

function getMuteCost(frets: number[], instrument: FrettedInstrument): number {
  if (!frets.includes(MUTED)) return 0;
  return instrument === "guitar" ? getGuitarMuteCost(frets) : UKULELE_MUTE_COST;
}

/** Above open position, an open bass string is idiomatic, while other open strings are not. */
function getOpenStringCost(frets: number[], instrument: FrettedInstrument): number {
  const excessFretCount = getHighestFret(frets) - LAST_OPEN_POSITION_FRET;
  if (excessFretCount <= 0 || !frets.includes(OPEN)) return 0;
  const firstPressedIndex = frets.findIndex((fret) => fret > OPEN);
  const hasOpenTreble = instrument === "ukulele" || frets.includes(OPEN, firstPressedIndex);
  if (!hasOpenTreble) return HIGH_POSITION_OPEN_BASS_COST;
  return HIGH_POSITION_OPEN_STRING_COST + excessFretCount * OPEN_STRING_COST_PER_FRET;
}

/** The cost of the distance from the nut. */
export function getPositionCost(frets: number[], instrument: FrettedInstrument): number {
  const highestFret = getHighestFret(frets);
  const upperFretCount = Math.max(0, highestFret - LAST_LOWER_NECK_FRET);
  return (highestFret + upperFretCount) * POSITION_COSTS_PER_FRET[instrument];
}

/** The cost of the span, muted strings and open strings, whichever fingers hold `frets`. */
export function getLayoutCost(frets: number[], instrument: FrettedInstrument): number {
  const spanCost = SPAN_COSTS[instrument][getFretSpan(frets)] ?? Infinity;
  return spanCost + getMuteCost(frets, instrument) + getOpenStringCost(frets, instrument);
}
