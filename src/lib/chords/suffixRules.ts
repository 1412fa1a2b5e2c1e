export type Modifier =
  | "major"
  | "minor"
  | "dim"
  | "aug"
  | "alt"
  | "sus2"
  | "sus4"
  | "no3"
  | "no5"
  | "4"
  | "5"
  | "6"
  | "7"
  | "maj7"
  | "9"
  | "11"
  | "13"
  | "add4"
  | "add9"
  | "add11"
  | "add13"
  | "b5"
  | "#5"
  | "b6"
  | "b9"
  | "#9"
  | "#11"
  | "b13";

interface SuffixRule {
  /** Sticky, so it matches only at `lastIndex`. */
  pattern: RegExp;
  modifiers: Modifier[];
}

// Patterns match the result of normalizeSuffix: words are lowercase, and "(9)" is ",9".
const MAJOR = "(?:major|maj|[Mm]a|MA|M|j)";
const MINOR = "(?:minor|min|moll|[Mm]i|MI|m)";
const DELTA = "[Δ∆△^]";
const ADD = "(?:add,?)";
const FLAT = "[b♭-]";
const SHARP = "[#♯+]";
const ALTERABLE_NUMBER = "[124569]";

function createRule(source: string, ...modifiers: Modifier[]): SuffixRule {
  return { pattern: new RegExp(source, "y"), modifiers };
}

/** Matches "b9" and "9-". An accidental between two numbers belongs to the second. */
function createAlterationRule(accidental: string, number: string, modifier: Modifier): SuffixRule {
  const prefixForm = `${accidental}(?:${number})`;
  const postfixForm = `(?:${number})${accidental}(?!${ALTERABLE_NUMBER})`;
  return createRule(`${ADD}?(?:${prefixForm}|${postfixForm})`, modifier);
}

const MAJOR_SEVENTH_RULES = [
  createRule(`(?:${MAJOR}|${DELTA})9|9${MAJOR}(?!\\d)`, "maj7", "9"),
  createRule(`(?:${MAJOR}|${DELTA})11`, "maj7", "11"),
  createRule(`(?:${MAJOR}|${DELTA})13`, "maj7", "13"),
  createRule(`${ADD}?${MAJOR},?7`, "maj7"),
  createRule(`7${MAJOR}(?!7)`, "maj7"),
  createRule(`${DELTA}7?`, "maj7"),
  createRule("[#♯]7", "maj7"),
  // In a minor chord "+" raises the seventh, not the fifth: Am+7 is Am(maj7).
  createRule(`${MINOR},?(?:\\+7|7\\+(?!${ALTERABLE_NUMBER}))`, "minor", "maj7"),
];

const OMISSION_RULES = [createRule("(?:no|omit)3", "no3"), createRule("(?:no|omit)5", "no5")];

const ALTERATION_RULES = [
  createAlterationRule(FLAT, "5", "b5"),
  createAlterationRule(SHARP, "5", "#5"),
  createAlterationRule(FLAT, "6", "b6"),
  createAlterationRule(FLAT, "9|2", "b9"),
  createAlterationRule(SHARP, "9|2", "#9"),
  createAlterationRule(SHARP, "11|4", "#11"),
  createAlterationRule(FLAT, "13", "b13"),
  createRule("dim5", "b5"),
  createRule("aug9", "#9"),
  createRule("aug11", "#11"),
  createRule("alt", "alt"),
];

const QUALITY_RULES = [
  createRule("major|maj|dur", "major"),
  createRule(MINOR, "minor"),
  createRule("M", "major"),
  createRule("[øØ∅]7?|h(?:dim)?7", "minor", "7", "b5"),
  createRule("diminished|dim|[o°]", "dim"),
  createRule("augmented|aug5?|\\+", "aug"),
  createRule("dom7|dom(?=9|11|13)", "7"),
  createRule("sus,?2", "sus2"),
  createRule("sus4?", "sus4"),
];

const NUMBER_RULES = [
  createRule(`${ADD}?[29]`, "add9"),
  createRule(`${ADD}4`, "add4"),
  createRule(`${ADD}?11`, "add11"),
  createRule(`${ADD}?13`, "add13"),
  createRule("4", "4"),
  createRule("5", "5"),
  createRule(`${ADD}?6`, "6"),
  createRule(`${ADD}?7`, "7"),
];

/** Rules for any index of a suffix. The first match wins, so "omit3" precedes "o" for diminished. */
export const GENERAL_RULES = [
  ...MAJOR_SEVENTH_RULES,
  ...OMISSION_RULES,
  ...ALTERATION_RULES,
  ...QUALITY_RULES,
  ...NUMBER_RULES,
];

/**
 * Rules up to the first digit, parenthesis or slash. There "-", "+" and "aug" name the triad, and
 * an extension implies the seventh: C9 has a seventh, while C(9) and C6/9 have none.
 */
export const LEADING_RULES = [
  createRule("^[-−–](?!5)", "minor"),
  createRule("\\+(?![45])|aug(?=9|11)", "aug"),
  createRule("dim5", "dim"),
  createRule("6-9|9[/,]?6", "6", "add9"),
  createRule(`9(?!${FLAT}(?!\\d)|${MAJOR}$)`, "9"),
  createRule(`11(?!${SHARP}(?!\\d))`, "11"),
  createRule(`13(?!${FLAT}(?!\\d))`, "13"),
  ...GENERAL_RULES,
];
