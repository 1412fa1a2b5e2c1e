import { startOfDay } from "date-fns/startOfDay";

import type { HistoryEntry } from "@/storage/history";

interface HistoryDay {
  /** Local midnight, in milliseconds since the Unix epoch. */
  startTime: number;
  entries: HistoryEntry[];
}

/** `entries` must be sorted by `viewedAt`. */
export function groupEntriesByDay(entries: HistoryEntry[]): HistoryDay[] {
  const days: HistoryDay[] = [];
  for (const entry of entries) {
    const startTime = startOfDay(entry.viewedAt).getTime();
    const lastDay = days.at(-1);
    if (lastDay?.startTime === startTime) {
      lastDay.entries.push(entry);
    } else {
      days.push({ startTime, entries: [entry] });
    }
  }
  return days;
}
