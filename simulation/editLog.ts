import type { RowVersion } from "./snapshot";

const MARKER_PATTERN = /line-\d+/g;

export interface Deletion {
  id: string;
  updatedAt: number;
  /** The position of the deletion among all edits of all devices. */
  editIndex: number;
  /** The markers in the note that the user deleted. */
  markers: string[];
}

export function listMarkers(text: string): string[] {
  return text.match(MARKER_PATTERN) ?? [];
}

/** What the simulated user did, in real order. Each typed line is a unique marker. */
export class EditLog {
  /** The markers that were typed, and that the user has not seen and removed. */
  readonly expectedMarkers = new Set<string>();
  readonly deletions: Deletion[] = [];
  /** By record id, the index of the last edit that left the record live. */
  readonly lastEditIndexes = new Map<string, number>();
  editCount = 0;
  private markerCount = 0;

  createMarker(): string {
    this.markerCount += 1;
    const marker = `line-${this.markerCount}`;
    this.expectedMarkers.add(marker);
    return marker;
  }

  recordRemovedText(text: string): void {
    listMarkers(text).forEach((marker) => this.expectedMarkers.delete(marker));
  }

  /** A deletion before a device's first sign-in concerns that device alone, and is not logged. */
  recordEdit(before: RowVersion[], after: RowVersion[], hasAccount: boolean): void {
    this.editCount += 1;
    const previousRows = new Map(before.map((row) => [row.id, row]));
    for (const { id, deleted, updatedAt } of after) {
      const previousRow = previousRows.get(id);
      if (previousRow?.updatedAt === updatedAt) {
        continue;
      }
      if (!deleted) {
        this.lastEditIndexes.set(id, this.editCount);
      } else if (hasAccount && previousRow) {
        const markers = listMarkers(previousRow.noteText);
        this.deletions.push({ id, updatedAt, editIndex: this.editCount, markers });
      }
    }
  }
}
