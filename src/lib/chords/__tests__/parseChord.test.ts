import { parseChord } from "@/lib/chords";

function spellTones(symbol) {
  return parseChord(symbol)
    .tones.map((tone) => tone.note)
    .join(" ");
}

const READINGS = [
  ["C E G", "C CM Cmaj (C) C* C~~"],
  ["C Eb G", "Cm Cmi Cmin C- CMi CMINOR"],
  ["C G", "C5 C(no3) C(no3rd) C(omit3)"],
  ["C E G Bb", "C7 C(7) C/7 C⁷ C7th Cdom7"],
  ["C E G B", "Cmaj7 CM7 CΔ CΔ7 C7M Cma7 Cj7 Cmajor7 CMAJ7 Cmaj(7) CM(7)"],
  ["C Eb G Bb", "Cm7 C-7 Cmi7"],
  ["C Eb G B", "CmM7 Cm(maj7) Cm7M Cm#7 Cm+7 Cm(+7) Cm7+"],
  ["C F G", "C4 Csus Csus4"],
  ["C D G", "Csus2 Csus(2)"],
  ["C F G Bb", "C7sus4 Csus7 C7(4) C4/7"],
  ["C E G D", "C2 C(9) Cadd2 Cadd9 Cadd(9)"],
  ["C Eb G D", "Cmadd9 Cm(add9)"],
  ["C E F G", "Cadd4"],
  ["C E G#", "C+ Caug C5+ C+5 CAUG Caugmented"],
  ["C E G# Bb", "C7+ C7+5 C+7 C7#5 C7(5+)"],
  ["C Eb Gb", "Cdim C° Cº Co Cm-5 C˚ Cdiminished"],
  ["C Eb Gb Bbb", "Cdim7 C°7 Co7"],
  ["C Eb Gb Bb", "Cø Cm7-5 Cm7(5-) Cm7♭5 Cm5-/7 Ch7 C∅ Chdim7"],
  ["C E G A D", "C6/9 C69 C6add9 C6-9 C9/6"],
  ["C E G Bb D", "C9 C7/9 C7(9) Cdom9"],
  ["C E G B D", "Cmaj9 C7M(9) Cmajor9"],
  ["C E G# Bb D", "C9+ C+9 Caug9"],
  ["C E G Bb Db", "C7b9 C7-9 C7(9-)"],
  ["C E G Bb D#", "C7#9 C7+9 C7/9+ C7aug9"],
  ["C E G Bb Db F#", "C7(b9,#11) C7(9-/11+)"],
  ["C E G# Bb D#", "C7alt"],
  ["C E G Bb D F", "C11"],
  ["C E G Bb D A", "C13"],
  ["C E G Bb Db A", "C13b9"],
  ["C E G Bb A", "C7(13)"],
  ["C E Bb D", "C9no5 C9omit5"],
  ["F# A# C# E#", "F#maj7 F♯Δ F＃M7"],
  ["C Eb G# Bb", "Cm7+5"],
  ["C E G Bb D F#", "C9#11 C9aug11"],
  ["F# A# C# E", "F＃7"],
  ["A# C# E#", "Aism"],
  ["B D F#", "Hm"],
  ["F# A C#", "Fism"],
].flatMap(([notes, symbols]) => symbols.split(" ").map((symbol) => [symbol, notes]));

test.each(READINGS)("%s has the tones %s", (symbol, notes) => {
  expect(spellTones(symbol)).toBe(notes);
});

test("spaces inside parentheses are ignored", () => {
  expect(spellTones("C7(b9 #11)")).toBe("C E G Bb Db F#");
});

const WORDS = "am Bridge Bad Add Amo Ama Dom Ebb Bis His Halt HALT Ah A/his".split(" ");
const MALFORMED_SYMBOLS = "DM5000 A1 C3 C77 C/ C/X C/E#b (C C) C() C-- E| G, Am. C/Am".split(" ");

test.each([...WORDS, ...MALFORMED_SYMBOLS])("%s is not a chord", (token) => {
  expect(parseChord(token)).toBeNull();
});

test("an oversized token is not a chord", () => {
  expect(parseChord(`C${"*".repeat(100_000)}`)).toBeNull();
});

test.each(["D/F#", "D/f#", "D / F♯", "(D6/9/F#)"])("%s has the bass F#", (symbol) => {
  expect(parseChord(symbol).bass).toEqual({ note: "F#", pitchClass: 6 });
});

test.each(["C6/9", "C7/b9"])("the slash of %s is not a bass", (symbol) => {
  expect(parseChord(symbol).bass).toBeNull();
});

test("a tone has its note, pitch class, interval and degree", () => {
  expect(parseChord("Bm").tones[1]).toEqual({
    note: "D",
    pitchClass: 2,
    interval: 3,
    degree: "minorThird",
    isOptional: false,
  });
});

test.each([
  ["C", []],
  ["C7", ["fifth"]],
  ["Cm7b5", []],
  ["C11", ["third", "fifth", "ninth"]],
  ["Cm11", ["fifth", "ninth"]],
  ["C9(13)", ["fifth"]],
])("the optional degrees of %s are %j", (symbol, degrees) => {
  const optionalTones = parseChord(symbol).tones.filter((tone) => tone.isOptional);
  expect(optionalTones.map((tone) => tone.degree)).toEqual(degrees);
});
