import { parseKey } from "@/lib/sheets/keys";
import type { SheetMetadata } from "@/lib/sheets/types";

import type { Directive } from "./types";

export type FieldName = keyof SheetMetadata;

/**
 * Finds the first directive with a usable value for a field. A subtitle stands in for the artist.
 */
export function findField(directives: Directive[], name: FieldName): Directive | undefined {
  const field = findDirective(directives, name);
  return name === "artist" ? (field ?? findDirective(directives, "subtitle")) : field;
}

function findDirective(directives: Directive[], name: string): Directive | undefined {
  return directives.find((directive) => directive.name === name && hasUsableValue(directive));
}

function hasUsableValue({ name, value }: Directive): boolean {
  return name === "key" ? parseKey(value) !== null : value !== "";
}
