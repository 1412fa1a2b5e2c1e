import { MAX_BODY_LENGTH } from "@/lib/limits";
import type { LineContent, SheetLine } from "@/lib/sheets/types";

import { isChorusName } from "./sectionNames";

const CHORUS_LABEL = "Chorus";
const DEFAULT_LABELS = new Map([
  ["chorus", CHORUS_LABEL],
  ["bridge", "Bridge"],
]);
/** These blocks set the notation of their lines, and may stand inside a chorus. */
const NOTATION_BLOCKS = new Set(["tab", "grid"]);

interface Chorus {
  label: string;
  contents: LineContent[];
  /**
   * A `{start_of_chorus}` block ends at its directive; a chorus under a heading, at a blank line.
   */
  isBlock: boolean;
}

/** Collects a sheet's lines, tracking which belong to a chorus so that it can be recalled. */
export class SectionBuilder {
  readonly lines: SheetLine[] = [];
  private readonly chorusesByLabel = new Map<string, Chorus>();
  private openChorus: Chorus | null = null;
  private lastChorus: Chorus | null = null;
  /**
   * The heading of an unlabelled block, shown unless the block starts with a heading of its own.
   */
  private defaultLabel: string | undefined;
  private recalledCharacterCount = 0;

  addLine(content: LineContent): void {
    if (content.kind === "blank") return this.addBlank();
    if (content.kind === "heading") return this.addHeading(content.text);

    if (this.defaultLabel) this.addHeading(this.defaultLabel);
    this.appendContent(content);
  }

  startBlock(type: string, label: string): void {
    const followsHeading = this.getLastKind() === "heading";
    if (!NOTATION_BLOCKS.has(type)) {
      this.openChorus = null;
      if (!followsHeading || label !== "") this.addBlank();
      if (type === "chorus") this.openChorus = createChorus(label || CHORUS_LABEL, true);
      this.defaultLabel = followsHeading ? undefined : DEFAULT_LABELS.get(type);
    }
    if (label !== "") this.addHeading(label);
  }

  endBlock(type: string): void {
    if (NOTATION_BLOCKS.has(type)) return;
    this.removeTrailingBlank();
    this.openChorus = null;
    this.defaultLabel = undefined;
    this.addBlank();
  }

  /** Repeats the chorus with this label, or else the latest one. */
  recallChorus(label: string): void {
    const chorus = this.chorusesByLabel.get(label.toLowerCase()) ?? this.lastChorus;
    this.endBlock("chorus");
    this.startBlock("chorus", label || (chorus?.label ?? CHORUS_LABEL));
    if (chorus) this.appendRecalledContents(chorus.contents);
    this.endBlock("chorus");
  }

  removeTrailingBlank(): void {
    if (this.getLastKind() === "blank") this.lines.pop();
  }

  /** Without a bound, a long chorus recalled many times would grow the sheet quadratically. */
  private appendRecalledContents(contents: LineContent[]): void {
    for (const content of contents) {
      this.recalledCharacterCount += countCharacters(content);
      if (this.recalledCharacterCount > MAX_BODY_LENGTH) return;
    }
    for (const content of contents) this.lines.push({ content, isChorus: true });
  }

  private addHeading(text: string): void {
    this.defaultLabel = undefined;
    if (!this.openChorus?.isBlock) {
      this.openChorus = isChorusName(text) ? createChorus(text, false) : null;
    }
    this.lines.push({ content: { kind: "heading", text }, isChorus: this.openChorus !== null });
  }

  private addBlank(): void {
    const lastKind = this.getLastKind();
    if (lastKind === undefined || lastKind === "blank") return;
    if (!this.openChorus?.isBlock) this.openChorus = null;
    this.appendContent({ kind: "blank" });
  }

  private appendContent(content: LineContent): void {
    const chorus = this.openChorus;
    this.lines.push({ content, isChorus: chorus !== null });
    if (!chorus) return;

    if (chorus.contents.length === 0) this.chorusesByLabel.set(chorus.label.toLowerCase(), chorus);
    chorus.contents.push(content);
    this.lastChorus = chorus;
  }

  private getLastKind(): LineContent["kind"] | undefined {
    return this.lines.at(-1)?.content.kind;
  }
}

function createChorus(label: string, isBlock: boolean): Chorus {
  return { label, contents: [], isBlock };
}

/** Approximates the length of a line's source text. */
function countCharacters(content: LineContent): number {
  switch (content.kind) {
    case "blank":
      return 1;
    case "lyrics":
      return content.segments.reduce(
        (count, { chord, text }) => count + text.length + (chord?.text.length ?? 0),
        0,
      );
    default:
      return JSON.stringify(content).length;
  }
}
