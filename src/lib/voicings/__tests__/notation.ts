export function formatFrets(voicing) {
  return voicing.frets.map((fret) => (fret < 0 ? "x" : fret)).join("");
}
