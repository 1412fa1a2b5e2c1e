import { OPEN } from "./frets";
import { getHandCost } from "./handCost";
import { FINGERS, isUnobstructed, type Placement } from "./placements";

/** The ascending choices of fingers to compare, indexed by the number of placements. */
const FINGER_COMBINATIONS = [
  [[]],
  [[1], [2], [3]],
  [
    [1, 2],
    [1, 3],
    [1, 4],
    [2, 3],
  ],
  [
    [1, 2, 3],
    [1, 2, 4],
    [1, 3, 4],
    [2, 3, 4],
  ],
  [[1, 2, 3, 4]],
];
const UPPER_BARRE_STRING_COUNTS = [2, 3];
/** Up to this fret, a single pressed note takes the finger with the fret's number. */
const LAST_FRET_WITH_OWN_FINGER = 3;

/** One placement for each pressed string, ordered by fret and then from bass to treble. */
function listSingleNotes(frets: number[]): Placement[] {
  const notes: Placement[] = [];
  frets.forEach((fret, index) => {
    if (fret > OPEN)
      notes.push({ fret, finger: 0, firstStringIndex: index, lastStringIndex: index });
  });
  return notes.sort((first, second) => first.fret - second.fret);
}

/** Merges `notes` of one fret. Returns null if the barre is obstructed or damps an open string. */
function mergeIntoBarre(notes: Placement[], frets: number[]): Placement | null {
  const firstNote = notes[0];
  const lastNote = notes[notes.length - 1];
  if (!firstNote || !lastNote || firstNote === lastNote) return null;
  if (frets.includes(OPEN, firstNote.firstStringIndex)) return null;
  const barre = { ...firstNote, lastStringIndex: lastNote.lastStringIndex };
  return isUnobstructed(barre, frets) ? barre : null;
}

function applyIndexBarre(placements: Placement[], frets: number[]): Placement[] | null {
  const lowestNotes = placements.filter(({ fret }) => fret === placements[0]?.fret);
  const barre = mergeIntoBarre(lowestNotes, frets);
  return barre && [barre, ...placements.slice(lowestNotes.length)];
}

/** Lays the last finger across the top `stringCount` strings, as in x32333. */
function applyUpperBarre(
  placements: Placement[],
  frets: number[],
  stringCount: number,
): Placement[] | null {
  const firstStringIndex = frets.length - stringCount;
  const notes = placements.slice(-stringCount);
  const isTrebleRun = notes.every(
    (note) => note.fret === frets[firstStringIndex] && note.firstStringIndex >= firstStringIndex,
  );
  const barre = isTrebleRun ? mergeIntoBarre(notes, frets) : null;
  return barre && [...placements.slice(0, -stringCount), barre];
}

/** A finger other than the index barres only when the notes outnumber the fingers. */
function listGroupings(notes: Placement[], frets: number[]): Placement[][] {
  const groupings = [notes, applyIndexBarre(notes, frets)];
  if (notes.length > FINGERS.length) {
    groupings.push(
      ...UPPER_BARRE_STRING_COUNTS.map((count) => applyUpperBarre(notes, frets, count)),
    );
  }
  return groupings.filter((grouping) => grouping !== null);
}

function findEasiestPlacements(groupings: Placement[][]): Placement[] | null {
  let easiestPlacements: Placement[] | null = null;
  let lowestCost = Infinity;
  for (const grouping of groupings) {
    for (const fingers of FINGER_COMBINATIONS[grouping.length] ?? []) {
      const placements = grouping.map((group, index) => ({
        ...group,
        finger: fingers[index] ?? 0,
      }));
      const cost = getHandCost(placements);
      if (cost >= lowestCost) continue;
      easiestPlacements = placements;
      lowestCost = cost;
    }
  }
  return easiestPlacements;
}

function findFinger(placements: Placement[], fret: number, stringIndex: number): number {
  const placement = placements.find(
    (candidate) => candidate.fret === fret && stringIndex <= candidate.lastStringIndex,
  );
  return placement?.finger ?? 0;
}

/** The easiest finger for each string, or null if four fingers cannot hold `frets`. */
export function assignFingers(frets: number[]): number[] | null {
  const notes = listSingleNotes(frets);
  if (notes.length === 1 && frets.every((fret) => fret <= LAST_FRET_WITH_OWN_FINGER)) {
    return frets.map((fret) => Math.max(fret, 0));
  }
  const placements = findEasiestPlacements(listGroupings(notes, frets));
  return placements && frets.map((fret, stringIndex) => findFinger(placements, fret, stringIndex));
}
