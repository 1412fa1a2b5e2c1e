import { compareDegrees, type Degree } from "./degrees";
import type { Modifier } from "./suffixRules";

interface Formula {
  /** Ascending from the root. */
  degrees: Degree[];
  optionalDegrees: Degree[];
}

const TRIAD_TONE_COUNT = 3;
const SEVENTH_MODIFIERS: Modifier[] = ["7", "9", "11", "13", "alt"];

const UPPER_DEGREES: Partial<Record<Modifier, Degree[]>> = {
  sus2: ["second"],
  sus4: ["fourth"],
  "4": ["fourth"],
  add4: ["fourth"],
  b6: ["flatSixth"],
  "6": ["sixth"],
  maj7: ["majorSeventh"],
  b9: ["flatNinth"],
  "9": ["ninth"],
  add9: ["ninth"],
  "#9": ["sharpNinth"],
  alt: ["sharpNinth"],
  "11": ["ninth", "eleventh"],
  add11: ["eleventh"],
  "#11": ["sharpEleventh"],
  b13: ["flatThirteenth"],
  "13": ["ninth", "thirteenth"],
  add13: ["thirteenth"],
};

/** Extensions, and the lower degrees that have the same pitch class. */
const EQUIVALENT_DEGREES: Partial<Record<Degree, Degree[]>> = {
  flatSixth: ["sharpFifth"],
  sixth: ["diminishedSeventh"],
  ninth: ["second"],
  sharpNinth: ["minorThird"],
  eleventh: ["fourth"],
  sharpEleventh: ["flatFifth"],
  flatThirteenth: ["sharpFifth", "flatSixth"],
  thirteenth: ["sixth", "diminishedSeventh"],
};

function includesAny<Item>(items: Item[], candidates: Item[]): boolean {
  return candidates.some((candidate) => items.includes(candidate));
}

function listThirds(modifiers: Modifier[]): Degree[] {
  if (includesAny(modifiers, ["sus2", "sus4", "no3"])) return [];
  if (includesAny(modifiers, ["minor", "dim"])) return ["minorThird"];
  return modifiers[0] === "5" || modifiers.includes("4") ? [] : ["third"];
}

function listFifths(modifiers: Modifier[]): Degree[] {
  const alteredFifths: Degree[] = [];
  if (includesAny(modifiers, ["dim", "b5"])) alteredFifths.push("flatFifth");
  if (includesAny(modifiers, ["aug", "#5", "alt"])) alteredFifths.push("sharpFifth");
  return alteredFifths.length > 0 || modifiers.includes("no5") ? alteredFifths : ["fifth"];
}

function listLoweredSevenths(modifiers: Modifier[]): Degree[] {
  if (!includesAny(modifiers, SEVENTH_MODIFIERS)) return [];
  if (modifiers.includes("dim")) return ["diminishedSeventh"];
  return modifiers.includes("maj7") ? [] : ["seventh"];
}

function isDegreeOptional(degree: Degree, degrees: Degree[], modifiers: Modifier[]): boolean {
  switch (degree) {
    case "third":
      return modifiers.includes("11") && degrees.includes("seventh");
    case "fifth":
      return degrees.length > TRIAD_TONE_COUNT;
    case "ninth":
      return !includesAny(modifiers, ["9", "add9"]);
    case "sharpNinth":
      return !modifiers.includes("#9");
    default:
      return false;
  }
}

function isDegreeRedundant(degree: Degree, degrees: Degree[], modifiers: Modifier[]): boolean {
  const isImpliedNinth = degree === "ninth" && isDegreeOptional(degree, degrees, modifiers);
  if (isImpliedNinth && includesAny(degrees, ["flatNinth", "sharpNinth"])) return true;
  return includesAny(degrees, EQUIVALENT_DEGREES[degree] ?? []);
}

export function buildFormula(modifiers: Modifier[]): Formula {
  const namedDegrees: Degree[] = [
    "root",
    ...listThirds(modifiers),
    ...listFifths(modifiers),
    ...listLoweredSevenths(modifiers),
    ...modifiers.flatMap((modifier) => UPPER_DEGREES[modifier] ?? []),
  ];
  const degrees = [...new Set(namedDegrees)]
    .filter((degree) => !isDegreeRedundant(degree, namedDegrees, modifiers))
    .sort(compareDegrees);
  const optionalDegrees = degrees.filter((degree) => isDegreeOptional(degree, degrees, modifiers));
  return { degrees, optionalDegrees };
}
