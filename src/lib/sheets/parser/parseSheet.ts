import { applyNotation, detectNotation, resolveKey } from "@/lib/sheets/notation";
import { listChordSequence } from "@/lib/sheets/sheetChords";
import { transposeSheet } from "@/lib/sheets/transposeSheet";
import type { Sheet, SheetLine } from "@/lib/sheets/types";

import { findField } from "./findField";
import { readDefinition } from "./readDefinition";
import { getSectionLabel } from "./readDirective";
import { parseCapo } from "./readPlainMetadata";
import { readStatements } from "./readStatements";
import { SectionBuilder } from "./SectionBuilder";
import { isChorusName } from "./sectionNames";
import type { Directive } from "./types";

const BLOCK_START_PREFIX = "start_of_";
const BLOCK_END_PREFIX = "end_of_";
const OFFSET_PATTERN = /^[+-]?\d{1,2}/;

/** A `{transpose}` directive: its offset holds from `lineIndex` to the next one. */
interface Modulation {
  lineIndex: number;
  offset: number;
}

/** Parses a song's body in any mix of the supported formats. Unrecognized text stays as lyrics. */
export function parseSheet(body: string): Sheet {
  const builder = new SectionBuilder();
  const directives: Directive[] = [];
  const modulations: Modulation[] = [];

  for (const statement of readStatements(body)) {
    if (statement.kind === "sourceComment") continue;
    if (statement.kind !== "directive") {
      builder.addLine(statement);
    } else if (statement.name === "transpose") {
      const offset = Number(OFFSET_PATTERN.exec(statement.value)?.[0] ?? 0);
      modulations.push({ lineIndex: builder.lines.length, offset });
    } else {
      directives.push(statement);
      applySectionDirective(builder, statement);
    }
  }
  builder.removeTrailingBlank();

  const sheet = createSheet(builder.lines, directives);
  return modulations.length === 0 ? sheet : applyModulations(sheet, modulations);
}

function applySectionDirective(builder: SectionBuilder, directive: Directive): void {
  const { name, value } = directive;
  if (name.startsWith(BLOCK_START_PREFIX)) {
    builder.startBlock(name.slice(BLOCK_START_PREFIX.length), getSectionLabel(directive));
  } else if (name.startsWith(BLOCK_END_PREFIX)) {
    builder.endBlock(name.slice(BLOCK_END_PREFIX.length));
  } else if (name === "chorus" || (name === "repeat" && isChorusName(value))) {
    builder.recallChorus(getSectionLabel(directive));
  } else if (name === "repeat") {
    builder.addLine({ kind: "comment", text: directive.source.slice(1, -1).trim() });
  }
}

function createSheet(writtenLines: SheetLine[], directives: Directive[]): Sheet {
  const notation = detectNotation(writtenLines);
  const lines = applyNotation(writtenLines, notation);
  const isGermanNotation = notation.isGerman;
  const definitions = directives
    .filter((directive) => directive.name === "define")
    .map((directive) => readDefinition(directive.value, notation))
    .filter((definition) => definition !== null);

  return {
    metadata: {
      title: findField(directives, "title")?.value ?? null,
      artist: findField(directives, "artist")?.value ?? null,
      key: resolveKey(findField(directives, "key")?.value, { lines, isGermanNotation }),
      capo: parseCapo(findField(directives, "capo")?.value ?? ""),
    },
    definitions,
    lines,
    hasTabs: lines.some((line) => line.content.kind === "tab"),
    isGermanNotation,
  };
}

/** Applies key changes relative to the first chord, which stays as written, like the song's key. */
function applyModulations(sheet: Sheet, modulations: Modulation[]): Sheet {
  const passages = [{ lineIndex: 0, offset: 0 }, ...modulations].map(
    ({ lineIndex, offset }, index) => ({
      offset,
      lines: sheet.lines.slice(lineIndex, modulations[index]?.lineIndex),
    }),
  );
  const baseOffset = passages.find(({ lines }) => listChordSequence(lines).length > 0)?.offset ?? 0;
  const modulatedLines = passages.flatMap(
    ({ lines, offset }) =>
      transposeSheet({ ...sheet, lines, definitions: [] }, offset - baseOffset).lines,
  );
  return { ...sheet, lines: modulatedLines };
}
