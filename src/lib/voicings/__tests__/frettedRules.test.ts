import { getChordShape, GUITAR_TUNINGS, UKULELE_TUNINGS } from "@/lib/voicings";

import { assertForAllSymbols } from "./symbolArbitraries";

function listPitches({ frets }, { tuning }) {
  return frets.flatMap((fret, index) => (fret < 0 ? [] : [tuning[index] + fret]));
}

function listAbsentTones(voicing, shape) {
  const pitchClasses = listPitches(voicing, shape).map((pitch) => pitch % 12);
  return shape.chord.tones.filter((tone) => !pitchClasses.includes(tone.pitchClass));
}

function listPressedStrings({ frets, fingers }) {
  return frets.flatMap((fret, index) =>
    fret > 0 ? [{ fret, index, finger: fingers[index] }] : [],
  );
}

function listMutedInnerIndexes(frets) {
  const firstIndex = frets.findIndex((fret) => fret >= 0);
  const lastIndex = frets.findLastIndex((fret) => fret >= 0);
  return [...frets.keys()].slice(firstIndex, lastIndex).filter((index) => frets[index] < 0);
}

const RULES = {
  "sounds only chord tones and the slash note": (voicing, shape) => {
    const allowed = [...shape.chord.tones, shape.chord.bass].map((note) => note?.pitchClass);
    return listPitches(voicing, shape).every((pitch) => allowed.includes(pitch % 12));
  },
  "keeps every required tone of a chord with up to four notes": (voicing, shape) => {
    if (shape.chord.bass || shape.chord.tones.length > 4) return true;
    return listAbsentTones(voicing, shape).every((tone) => tone.isOptional);
  },
  "reports exactly the absent tones": (voicing, shape) =>
    JSON.stringify(voicing.omittedTones) === JSON.stringify(listAbsentTones(voicing, shape)),
  "has the bass lowest on guitar, and present on ukulele": (voicing, shape) => {
    const { bass, root } = shape.chord;
    const pitches = listPitches(voicing, shape);
    if (shape.instrument === "guitar")
      return Math.min(...pitches) % 12 === (bass ?? root).pitchClass;
    return !bass || pitches.some((pitch) => pitch % 12 === bass.pitchClass);
  },
  "lies within four frets from baseFret": (voicing) =>
    listPressedStrings(voicing).every(
      ({ fret }) => fret >= voicing.baseFret && fret <= voicing.baseFret + 3,
    ),
  "mutes at most one inner string, beside a pressed one, on guitar only": ({ frets }, shape) => {
    const indexes = listMutedInnerIndexes(frets);
    const maxCount = shape.instrument === "guitar" ? 1 : 0;
    const areDamped = indexes.every((index) => frets[index - 1] > 0 || frets[index + 1] > 0);
    return indexes.length <= maxCount && areDamped;
  },
  "has a finger on each pressed string and on no other": ({ frets, fingers }) =>
    frets.every((fret, index) => (fret > 0 ? [1, 2, 3, 4] : [0]).includes(fingers[index])),
  "has one fret for each finger, in fret order": (voicing) => {
    const strings = listPressedStrings(voicing);
    return strings.every((lower) =>
      strings.every((upper) => lower.fret >= upper.fret || lower.finger < upper.finger),
    );
  },
  "has a barre wherever a finger holds several strings": (voicing) =>
    listPressedStrings(voicing).every(({ finger, index }) => {
      const barre = voicing.barres.find((candidate) => candidate.finger === finger);
      if (!barre) return voicing.fingers.filter((other) => other === finger).length === 1;
      return index >= barre.firstStringIndex && index <= barre.lastStringIndex;
    }),
  "has no barre across a muted, open or lower string": ({ frets, barres }) =>
    barres.every(
      (barre) =>
        Math.min(...frets.slice(barre.firstStringIndex, barre.lastStringIndex + 1)) === barre.fret,
    ),
};

describe.each([
  ...Object.entries(GUITAR_TUNINGS).map((entry) => ["guitar", ...entry]),
  ...Object.entries(UKULELE_TUNINGS).map((entry) => ["ukulele", ...entry]),
])("%s in %s tuning", (instrument, _tuningId, tuning) => {
  const shapesBySymbol = new Map();

  function getShape(symbol) {
    if (!shapesBySymbol.has(symbol))
      shapesBySymbol.set(symbol, getChordShape(symbol, instrument, tuning));
    return shapesBySymbol.get(symbol);
  }

  test.each(Object.entries(RULES))("every voicing %s", (_name, isValid) => {
    assertForAllSymbols((symbol) => {
      const shape = getShape(symbol);
      expect(shape.variations.filter((voicing) => !isValid(voicing, shape))).toEqual([]);
    });
  });

  test("every chord has three to eight variations", () => {
    assertForAllSymbols((symbol) => {
      expect([3, 4, 5, 6, 7, 8]).toContain(getShape(symbol).variations.length);
    });
  });

  test("no chord repeats a variation", () => {
    assertForAllSymbols((symbol) => {
      const fretLists = getShape(symbol).variations.map(({ frets }) => frets.join());
      expect(fretLists.filter((frets, index) => fretLists.indexOf(frets) < index)).toEqual([]);
    });
  });
});
