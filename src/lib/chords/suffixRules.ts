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

export interface SuffixRule {
  /** Sticky, so it matches only at `lastIndex`. */
  pattern: RegExp;
  modifiers: Modifier[];
}

const MAJOR = "(?:[Mm]aj|MAJ|[Mm]a|MA|M|j)";
const DELTA = "[Δ∆△^]";
const ADD = "(?:[Aa]dd|ADD)";
const SUS = "(?:[Ss]us|SUS)";
const DIM = "(?:[Dd]im|DIM|[o°˚])";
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

/** Rules for any index of a suffix. The first match wins. */
export const GENERAL_RULES = [
  createRule(`(?:${MAJOR}|${DELTA})9|9${MAJOR}(?!\\d)`, "maj7", "9"),
  createRule(`(?:${MAJOR}|${DELTA})11`, "maj7", "11"),
  createRule(`(?:${MAJOR}|${DELTA})13`, "maj7", "13"),
  createRule(`${ADD}?${MAJOR}7|7${MAJOR}(?!7)|${DELTA}7?|[#♯]7`, "maj7"),
  createRule("[Mm]aj(?:or)?|MAJ", "major"),
  createRule("[Mm]in(?:or)?|MIN?|moll|mi?", "minor"),
  createRule("M|dur", "major"),
  createRule("[øØ]7?|h7", "minor", "7", "b5"),
  createRule("dim5", "b5"),
  createRule(DIM, "dim"),
  createRule("alt", "alt"),
  createRule(`${SUS}2`, "sus2"),
  createRule(`${SUS}4?`, "sus4"),
  createRule("(?:no|omit)3(?:rd)?", "no3"),
  createRule("(?:no|omit)5(?:th)?", "no5"),
  createAlterationRule(FLAT, "5", "b5"),
  createAlterationRule(SHARP, "5", "#5"),
  createAlterationRule(FLAT, "6", "b6"),
  createAlterationRule(FLAT, "9|2", "b9"),
  createAlterationRule(SHARP, "9|2", "#9"),
  createAlterationRule(SHARP, "11|4", "#11"),
  createAlterationRule(FLAT, "13", "b13"),
  createRule("[Aa]ug5?|\\+", "aug"),
  createRule(`${ADD}?[29]`, "add9"),
  createRule(`${ADD}4`, "add4"),
  createRule(`${ADD}?11`, "add11"),
  createRule(`${ADD}?13`, "add13"),
  createRule("4", "4"),
  createRule("5", "5"),
  createRule(`${ADD}?6`, "6"),
  createRule(`(?:${ADD}|dom)?7`, "7"),
];

/**
 * Rules up to the first digit, parenthesis or slash. There "-" and "+" name the triad, and an
 * extension implies the seventh: C9 has a seventh, while C(9) and C6/9 have none.
 */
export const LEADING_RULES = [
  createRule("^[-−–](?!5)", "minor"),
  createRule("\\+(?![45])", "aug"),
  createRule("dim5", "dim"),
  createRule(`9(?!${FLAT}(?!\\d)|${MAJOR}$)`, "9"),
  createRule(`11(?!${SHARP}(?!\\d))`, "11"),
  createRule(`13(?!${FLAT}(?!\\d))`, "13"),
  ...GENERAL_RULES,
];
