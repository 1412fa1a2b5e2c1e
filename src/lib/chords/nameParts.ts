import { type Degree, hasThird } from "./degrees";
import type { Chord } from "./parseChord";

type NamePart =
  | "major"
  | "minor"
  | "dominant"
  | "diminished"
  | "halfDiminished"
  | "augmented"
  | "powerChord"
  | "sixth"
  | "seventh"
  | "ninth"
  | "eleventh"
  | "thirteenth"
  | "suspendedSecond"
  | "suspendedFourth"
  | "flatFive"
  | "sharpFive"
  | "flatSix"
  | "flatNine"
  | "sharpNine"
  | "sharpEleven"
  | "flatThirteen"
  | "addFour"
  | "addSix"
  | "addMajorSeven"
  | "addNine"
  | "addEleven"
  | "addThirteen"
  | "noThird"
  | "noFifth";

interface Quality {
  degrees: Degree[];
  parts: NamePart[];
}

/** The first entry whose degrees are all in a chord names it. */
const QUALITIES: Quality[] = [
  { degrees: ["flatFifth", "diminishedSeventh"], parts: ["diminished", "seventh"] },
  { degrees: ["minorThird", "flatFifth", "seventh"], parts: ["halfDiminished", "seventh"] },
  {
    degrees: ["minorThird", "flatFifth", "majorSeventh"],
    parts: ["diminished", "major", "seventh"],
  },
  { degrees: ["minorThird", "flatFifth"], parts: ["diminished"] },
  { degrees: ["minorThird", "majorSeventh"], parts: ["minor", "major", "seventh"] },
  { degrees: ["minorThird", "seventh"], parts: ["minor", "seventh"] },
  { degrees: ["minorThird", "sixth"], parts: ["minor", "sixth"] },
  { degrees: ["minorThird"], parts: ["minor"] },
  { degrees: ["majorSeventh"], parts: ["major", "seventh"] },
  { degrees: ["seventh"], parts: ["dominant", "seventh"] },
  { degrees: ["third", "sharpFifth"], parts: ["augmented"] },
  { degrees: ["third", "sixth"], parts: ["major", "sixth"] },
  { degrees: ["sixth"], parts: ["sixth"] },
  { degrees: ["third"], parts: ["major"] },
];
const SUSPENDED_TRIAD: Quality = { degrees: [], parts: [] };
const POWER_CHORD: Quality = { degrees: [], parts: ["powerChord"] };

const EXTENSIONS = ["ninth", "eleventh", "thirteenth"] as const;
const FIFTHS: Degree[] = ["flatFifth", "fifth", "sharpFifth"];

const ADDITION_PARTS: Partial<Record<Degree, NamePart>> = {
  second: "suspendedSecond",
  fourth: "suspendedFourth",
  flatFifth: "flatFive",
  sharpFifth: "sharpFive",
  flatSixth: "flatSix",
  sixth: "addSix",
  majorSeventh: "addMajorSeven",
  flatNinth: "flatNine",
  ninth: "addNine",
  sharpNinth: "sharpNine",
  eleventh: "addEleven",
  sharpEleventh: "sharpEleven",
  flatThirteenth: "flatThirteen",
  thirteenth: "addThirteen",
};

function findQuality(degrees: Degree[], isSuspended: boolean): Quality {
  const quality = QUALITIES.find((entry) =>
    entry.degrees.every((degree) => degrees.includes(degree)),
  );
  if (quality) return quality;
  return isSuspended ? SUSPENDED_TRIAD : POWER_CHORD;
}

/** A seventh chord is named after its highest natural extension. */
function extendQuality(quality: Quality, degrees: Degree[]): Quality {
  const highestExtension = EXTENSIONS.filter((degree) => degrees.includes(degree)).pop();
  if (!highestExtension || !quality.parts.includes("seventh")) return quality;
  return {
    degrees: [...quality.degrees, ...EXTENSIONS],
    parts: quality.parts.map((part) => (part === "seventh" ? highestExtension : part)),
  };
}

/** The words of the name between root and bass: E7b9 gives dominant, seventh, flatNine. */
export function listNameParts(chord: Chord): NamePart[] {
  const degrees = chord.tones.map((tone) => tone.degree);
  const isSuspended = degrees.includes("second") || degrees.includes("fourth");
  const quality = extendQuality(findQuality(degrees, isSuspended), degrees);
  const parts = [...quality.parts];
  for (const degree of degrees) {
    const part = degree === "fourth" && hasThird(chord.tones) ? "addFour" : ADDITION_PARTS[degree];
    if (part && !quality.degrees.includes(degree)) parts.push(part);
  }
  if (!hasThird(chord.tones) && !isSuspended && quality !== POWER_CHORD) parts.push("noThird");
  if (!FIFTHS.some((degree) => degrees.includes(degree))) parts.push("noFifth");
  return parts;
}
