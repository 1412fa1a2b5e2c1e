/** The substrings of a chord symbol, in order. An absent part is empty. */
interface SymbolParts {
  opening: string;
  root: string;
  suffix: string;
  slash: string;
  bass: string;
  closing: string;
}

const ACCIDENTAL = "[#♯＃b♭]";
const ROOT = `([ACDFG]is|[A-H]${ACCIDENTAL}?)`;
const SUFFIX = "(.*?)";
const SLASH = "( ?[/\\\\] ?)";
const BASS = `([A-Ha-h](?:is|${ACCIDENTAL}{0,2}))`;
const MARKS = "[*~]*";
const BODY = `${ROOT}${SUFFIX}(?:${SLASH}${BASS})?`;

const PLAIN_SYMBOL = new RegExp(`^()${BODY}(${MARKS})$`);
const PARENTHESIZED_SYMBOL = new RegExp(`^(\\()${BODY}(${MARKS}\\)${MARKS})$`);

/** Returns null if `symbol` has no root. The suffix and the bass are not validated. */
export function splitSymbol(symbol: string): SymbolParts | null {
  const pattern = symbol.startsWith("(") ? PARENTHESIZED_SYMBOL : PLAIN_SYMBOL;
  const match = pattern.exec(symbol);
  if (!match) return null;
  const [, opening = "", root = "", suffix = "", slash = "", bass = "", closing = ""] = match;
  return { opening, root, suffix, slash, bass, closing };
}
