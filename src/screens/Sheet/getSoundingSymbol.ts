import { transposeChordSymbol } from "@/lib/chords";
import type { Arrangement } from "@/lib/sheets";

/** The chord that `shapeSymbol` sounds as, in the song's spelling: "G" with capo 3 gives "Bb". */
export function getSoundingSymbol(
  shapeSymbol: string,
  { capo, soundingSymbols }: Arrangement,
): string {
  if (capo === 0) {
    return shapeSymbol;
  }
  const sharpSymbol = transposeChordSymbol(shapeSymbol, capo, "sharp");
  const soundingSymbol = soundingSymbols.find(
    (symbol) => transposeChordSymbol(symbol, 0, "sharp") === sharpSymbol,
  );
  return soundingSymbol ?? sharpSymbol;
}
