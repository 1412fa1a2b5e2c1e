const ALIASES = new Map([
  ["t", "title"],
  ["st", "subtitle"],
  ["su", "subtitle"],
  ["a", "artist"],
  ["k", "key"],
  ["c", "comment"],
  ["ci", "comment"],
  ["cb", "comment"],
  ["gc", "comment"],
  ["comment_italic", "comment"],
  ["comment_box", "comment"],
  ["comment_bold", "comment"],
  ["guitar_comment", "comment"],
  ["chord", "define"],
  ["ns", "new_song"],
  ["soc", "start_of_chorus"],
  ["eoc", "end_of_chorus"],
  ["sov", "start_of_verse"],
  ["eov", "end_of_verse"],
  ["sob", "start_of_bridge"],
  ["eob", "end_of_bridge"],
  ["sop", "start_of_part"],
  ["eop", "end_of_part"],
  ["sot", "start_of_tab"],
  ["eot", "end_of_tab"],
  ["sog", "start_of_grid"],
  ["eog", "end_of_grid"],
]);

const LONG_NAMES = [
  ...ALIASES.values(),
  ..."capo chorus repeat highlight meta transpose soh eoh".split(" "),
  ..."album arranger composer copyright duration lyricist sorttitle tempo time year".split(" "),
  ..."col colb columns diagrams grid image ng np npp pagetype titles".split(" "),
];
const KNOWN_NAMES = new Map([
  ...ALIASES,
  ...LONG_NAMES.map((name): [string, string] => [name, name]),
]);
/** Names such as `start_of_solo`, `new_page` and `textsize`. */
const KNOWN_FAMILY_PATTERN = /_|(?:font|size|colou?r)$/;

/** Returns the long form of a lowercase directive name, or null for an unknown name. */
export function findLongName(name: string): string | null {
  return KNOWN_NAMES.get(name) ?? (KNOWN_FAMILY_PATTERN.test(name) ? name : null);
}
