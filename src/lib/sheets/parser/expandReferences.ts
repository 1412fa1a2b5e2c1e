/** The text after `|`, which ChordPro shows on a condition and this parser skips. */
const CONDITIONAL_TEXT = "\\|(?:[^{}]|\\{\\w{0,40}\\}){0,100}";
const REFERENCE_PATTERN = new RegExp(`%\\{([\\w.]{1,40})(?:${CONDITIONAL_TEXT})?\\}`, "g");
/** Values may refer to each other, so an unbounded length could grow exponentially. */
const MAX_REFERENCED_LENGTH = 60;

/**
 * Replaces `%{name}` with that directive's value. The key becomes a chord, so that it transposes.
 */
export function expandReferences(line: string, directiveValues: Map<string, string>): string {
  if (!line.includes("%{")) return line;
  return line.replace(REFERENCE_PATTERN, (_reference, name: string) => {
    const value = directiveValues.get(name) ?? "";
    if (value.length > MAX_REFERENCED_LENGTH) return "";
    return name === "key" && value !== "" ? `[${value}]` : value;
  });
}
