export interface TextWithCaret {
  text: string;
  caretIndex: number;
}

export type CaretEdit = (input: TextWithCaret) => TextWithCaret;

/** Returns the index after the closing bracket, or null if the caret is not between brackets. */
function findBracketEnd({ text, caretIndex }: TextWithCaret): number | null {
  const textBefore = text.slice(0, caretIndex);
  const isOpen = textBefore.lastIndexOf("[") > textBefore.lastIndexOf("]");
  const remainder = /^[^[\]\n]*\]/.exec(text.slice(caretIndex));
  return isOpen && remainder ? caretIndex + remainder[0].length : null;
}

function insertText(text: string, index: number, insertion: string): string {
  return text.slice(0, index) + insertion + text.slice(index);
}

/** Inserts `[symbol]` at the caret. It fills empty brackets, and goes after any others. */
export function insertChord(input: TextWithCaret, symbol: string): TextWithCaret {
  const { text, caretIndex } = input;
  if (text[caretIndex - 1] === "[" && text[caretIndex] === "]") {
    return {
      text: insertText(text, caretIndex, symbol),
      caretIndex: caretIndex + symbol.length + 1,
    };
  }
  const index = findBracketEnd(input) ?? caretIndex;
  const chord = `[${symbol}]`;
  return { text: insertText(text, index, chord), caretIndex: index + chord.length };
}

/** Puts the caret between new brackets, or after the brackets that it is in. */
export function insertBrackets(input: TextWithCaret): TextWithCaret {
  const { text, caretIndex } = input;
  const bracketEnd = findBracketEnd(input);
  return bracketEnd === null
    ? { text: insertText(text, caretIndex, "[]"), caretIndex: caretIndex + 1 }
    : { text, caretIndex: bracketEnd };
}
