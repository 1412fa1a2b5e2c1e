import { type FieldName, findField } from "./parser/findField";
import { normalizeLines } from "./parser/normalizeLines";
import { parseSheet } from "./parser/parseSheet";
import { readDirective } from "./parser/readDirective";
import { readPlainMetadata } from "./parser/readPlainMetadata";
import { splitAtDirectives } from "./parser/splitAtDirectives";
import type { Directive } from "./parser/types";

/** Splits a file's text at `{new_song}`. The parts have normalized line breaks and spaces. */
export function splitSongs(text: string): string[] {
  const songs: string[][] = [[]];
  for (const line of normalizeLines(text)) {
    if (readDirective(line)?.name === "new_song") songs.push([]);
    else songs.at(-1)?.push(line);
  }
  return songs.map(joinWithoutOuterBlanks).filter((song) => song !== "");
}

/** Removes the first statement of each named field, for a song that stores it outside its body. */
export function removeFields(body: string, names: FieldName[]): string {
  const lines = normalizeLines(body).map((text) => ({
    text,
    directives: readLineDirectives(text),
  }));
  const allDirectives = lines.flatMap((line) => line.directives);
  const { metadata } = parseSheet(body);
  const removed = new Set(
    names.map((name) => {
      const field = findField(allDirectives, name);
      // The parser leaves a line such as `Artist: ...` in the middle of a song as a lyric.
      return name === "key" || field?.value === metadata[name] ? field : undefined;
    }),
  );

  const remainingLines = lines.flatMap(({ text, directives }) => {
    const remaining = directives.filter((directive) => !removed.has(directive));
    return remaining.length === directives.length ? [text] : remaining.map(({ source }) => source);
  });
  return joinWithoutOuterBlanks(remainingLines);
}

/** Returns the directives of a line that holds nothing else. */
function readLineDirectives(line: string): Directive[] {
  const parts = line.includes("{") ? splitAtDirectives(line) : [line];
  if (parts.every((part) => typeof part !== "string")) return parts;
  const statements = readPlainMetadata(line) ?? [];
  return statements.every((statement) => statement.kind === "directive") ? statements : [];
}

function joinWithoutOuterBlanks(lines: string[]): string {
  return lines.join("\n").replace(/^\n+/, "").trimEnd();
}
