import { readChordToken } from "@/lib/sheets/chordTokens";
import type { SheetChord } from "@/lib/sheets/types";

/** The tokens of one sheet. A song repeats a few chords, so each is parsed once. */
export class ChordTable {
  private readonly chordsByText = new Map<string, SheetChord | null>();

  readChord(text: string): SheetChord | null {
    const cached = this.chordsByText.get(text);
    if (cached !== undefined) return cached;
    const chord = readChordToken(text);
    this.chordsByText.set(text, chord);
    return chord;
  }
}
