/** The words for a chord and its variations, on screen and for screen readers. */
import { t } from "i18next";

import { listNameParts, type Chord } from "@/lib/chords";
import type { FrettedVariation, InstrumentSetup, PianoVariation, Variation } from "@/lib/diagrams";
import { getFrettedCaption, OPEN } from "@/lib/voicings";

/** "minor seventh" for Am7/G. */
export function formatChordQuality(chord: Chord): string {
  return listNameParts(chord)
    .map((part) => t(`music:nameParts.${part}`))
    .join(" ");
}

/** "A minor seventh over G" for Am7/G. */
export function formatChordName(chord: Chord): string {
  const values = { root: chord.root.note, quality: formatChordQuality(chord) };
  return chord.bass
    ? t("music:slashChordName", { ...values, bass: chord.bass.note })
    : t("music:chordName", values);
}

export function formatVariationCaption(variation: Variation): string {
  if (variation.kind === "piano") {
    return t(`music:pianoCaptions.${variation.voicing.kind}`);
  }
  const { kind, fret } = getFrettedCaption(variation.voicing);
  return t(`music:frettedCaptions.${kind}`, { fret });
}

/** Returns null for piano and for standard tuning, which need no mention. */
export function formatTuningName({ tuningId }: InstrumentSetup): string | null {
  if (tuningId === null || tuningId === "standard") {
    return null;
  }
  return t("diagrams:tuningName", { name: t(`diagrams:tunings.${tuningId}`) });
}

/** A screen reader would say "F number" for "F#". */
function spellOutAccidentals(note: string): string {
  return note.replace(
    /[#b]/g,
    (sign) => ` ${t(sign === "#" ? "diagrams:spoken.sharp" : "diagrams:spoken.flat")}`,
  );
}

function appendFinger(sentence: string, finger: number | undefined): string {
  return finger ? `${sentence}, ${t("diagrams:spoken.finger", { finger })}` : sentence;
}

function listFrettedSentences({ voicing }: FrettedVariation): string[] {
  // Players count strings from the last one in the diagram's order.
  const stringCount = voicing.frets.length;
  const barreSentences = voicing.barres.map(({ finger, fret, firstStringIndex, lastStringIndex }) =>
    t("diagrams:spoken.barre", {
      finger,
      fret,
      firstString: stringCount - firstStringIndex,
      lastString: stringCount - lastStringIndex,
    }),
  );
  const stringSentences = voicing.frets.map((fret, stringIndex) => {
    const string = stringCount - stringIndex;
    if (fret > OPEN) {
      return appendFinger(
        t("diagrams:spoken.fretted", { string, fret }),
        voicing.fingers[stringIndex],
      );
    }
    return t(fret === OPEN ? "diagrams:spoken.open" : "diagrams:spoken.muted", { string });
  });
  return [...barreSentences, ...stringSentences];
}

function listPianoSentences({ pressedKeys }: PianoVariation): string[] {
  return pressedKeys.map(({ note, hand, finger }) =>
    appendFinger(t(`diagrams:spoken.key.${hand}`, { note: spellOutAccidentals(note) }), finger),
  );
}

/** Tells a player who cannot see the diagram where each finger goes. */
export function describeVariation(variation: Variation): string {
  const sentences =
    variation.kind === "piano" ? listPianoSentences(variation) : listFrettedSentences(variation);
  return sentences.join(". ");
}
