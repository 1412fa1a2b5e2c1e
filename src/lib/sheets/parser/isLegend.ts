const LEGEND_PATTERNS = [
  // A fingering: `x32010` or `x-3-2-0-1-0`.
  /[\dx]{4}|(?:[\dx][- ]){5}[\dx]/i,
  // A tuning, by its label or by its notes.
  /\b(?:tuning|tuned?|afinação)\b/i,
  /\b[DE]b? +Ab? +Db? +Gb? +[ABH]b? +[DE]b?$/i,
  // A strumming pattern, in which `D` is a downstroke.
  /^ *strum[a-z ]*:[-DU ]+$/i,
  /^[-D ]*U[-DU ]*$/,
];

/** Whether a line explains how to play, so that its note names are not chords to transpose. */
export function isLegend(line: string): boolean {
  return LEGEND_PATTERNS.some((pattern) => pattern.test(line));
}
