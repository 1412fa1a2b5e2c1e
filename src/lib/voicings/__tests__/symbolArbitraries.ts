import fc from "fast-check";

const SEED = 440;

const ROOTS = "C Db D Eb E F F# G Ab A Bb B".split(" ");
const SUFFIXES = [
  "",
  ..."m 5 aug dim sus2 sus4 6 m6 69 m69 add9 madd9 add4 7 m7 maj7 mM7 dim7 m7b5".split(" "),
  ..."7sus2 7sus4 7b5 7#5 7b9 7#9 7#11 7b13 7alt maj7#11".split(" "),
  ..."9 m9 maj9 9sus4 9#11 11 m11 13 m13 maj13 13b9".split(" "),
];

const ALL_SYMBOLS = ROOTS.flatMap((root) => SUFFIXES.map((suffix) => root + suffix));

const slashSymbolArbitrary = fc
  .tuple(fc.constantFrom(...ALL_SYMBOLS), fc.constantFrom(...ROOTS))
  .map((parts) => parts.join("/"));

/** Runs `assertRule` on every root and quality, then on seeded random slash chords. */
export function assertForAllSymbols(assertRule) {
  const examples = ALL_SYMBOLS.map((symbol) => [symbol]);
  fc.assert(fc.property(slashSymbolArbitrary, assertRule), {
    seed: SEED,
    examples,
    numRuns: examples.length + 200,
  });
}
