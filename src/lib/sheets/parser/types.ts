import type { LineContent, PositionedChord } from "@/lib/sheets/types";

export interface Directive {
  kind: "directive";
  /**
   * The lowercase long name without an instrument selector: `{SOC-guitar}` is `start_of_chorus`.
   */
  name: string;
  value: string;
  /** The directive as ChordPro text. */
  source: string;
}

/** A `#` line, which ChordPro keeps in the file and does not display. */
interface SourceComment {
  kind: "sourceComment";
  source: string;
}

/** A unit of the source text, before sections and metadata are applied. */
export type Statement = LineContent | Directive | SourceComment;

/** A line whose meaning depends on the lines above and below it. */
export type PlainLine =
  | { kind: "plainChords"; chords: PositionedChord[] }
  | { kind: "plainText"; text: string }
  | { kind: "staffLine"; text: string };

export type ClassifiedLine = Statement | PlainLine;
