import type { LineContent, PositionedChord, Sheet, SheetChord, SheetLine } from "./types";

type ChordMapper = (chord: SheetChord) => SheetChord;
type ChordConverter = (text: string, symbol: string) => SheetChord;
type ChordVisitor = (text: string, symbol: string) => void;

/** Lists the standard symbols of a sheet's chords: distinct, in order of first appearance. */
export function listChordSymbols(sheet: Sheet): string[] {
  return [...new Set(listChordSequence(sheet.lines))];
}

/** Lists the symbol of every chord in playing order, with repetitions. */
export function listChordSequence(lines: SheetLine[]): string[] {
  const symbols: string[] = [];
  forEachChord(lines, (_text, symbol) => symbols.push(symbol));
  return symbols;
}

/** Visits every chord in playing order, but no annotation. */
export function forEachChord(lines: SheetLine[], visit: ChordVisitor): void {
  for (const { content } of lines) {
    if (content.kind === "lyrics") {
      for (const { chord } of content.segments) visitChord(chord, visit);
    } else if (content.kind === "chords") {
      for (const chord of content.chords) visitChord(chord, visit);
    } else if (content.kind === "tab") {
      for (const chord of content.staff.chords) visitChord(chord, visit);
    }
  }
}

function visitChord(chord: SheetChord | null, visit: ChordVisitor): void {
  if (chord?.symbol) visit(chord.text, chord.symbol);
}

/** Replaces every chord, but no annotation. `convert` runs once for each distinct chord text. */
export function mapChords(lines: SheetLine[], convert: ChordConverter): SheetLine[] {
  const mapChord = createChordMapper(convert);
  return lines.map(({ content, isChorus }) => ({ content: mapLine(content, mapChord), isChorus }));
}

function createChordMapper(convert: ChordConverter): ChordMapper {
  const convertedByText = new Map<string, SheetChord>();
  return (chord) => {
    if (chord.symbol === null) return chord;
    const cached = convertedByText.get(chord.text);
    if (cached) return cached;
    const converted = convert(chord.text, chord.symbol);
    convertedByText.set(chord.text, converted);
    return converted;
  };
}

function mapLine(content: LineContent, mapChord: ChordMapper): LineContent {
  switch (content.kind) {
    case "lyrics": {
      const segments = content.segments.map(({ chord, text }) => ({
        chord: chord && mapChord(chord),
        text,
      }));
      return { kind: "lyrics", segments };
    }
    case "chords":
      return { kind: "chords", chords: mapPositionedChords(content.chords, mapChord) };
    case "tab": {
      const chords = mapPositionedChords(content.staff.chords, mapChord);
      return { kind: "tab", staff: { ...content.staff, chords } };
    }
    default:
      return content;
  }
}

function mapPositionedChords(chords: PositionedChord[], mapChord: ChordMapper): PositionedChord[] {
  return chords.map((chord) => {
    const { text, symbol } = mapChord(chord);
    return { text, symbol, column: chord.column };
  });
}
