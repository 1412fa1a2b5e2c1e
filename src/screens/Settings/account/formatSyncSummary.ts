import { minutesInHour } from "date-fns/constants";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { t } from "i18next";

import type { SyncSummary } from "@/sync";

function formatLastSync(lastSyncedAt: number | null, time: number): string {
  if (lastSyncedAt === null) {
    return t("account:status.neverSynced");
  }
  const minuteCount = differenceInMinutes(time, lastSyncedAt);
  if (minuteCount < 1) {
    return t("account:status.justSynced");
  }
  if (minuteCount < minutesInHour) {
    return t("account:status.syncedMinutesAgo", { count: minuteCount });
  }
  return t("account:status.synced", { duration: formatDistanceStrict(time, lastSyncedAt) });
}

/** Such as "Synced 2 min ago · 3 pending". */
export function formatSyncSummary(
  { lastSyncedAt, pendingCount }: SyncSummary,
  time: number,
): string {
  const lastSync = formatLastSync(lastSyncedAt, time);
  return pendingCount === 0
    ? lastSync
    : `${lastSync} · ${t("account:status.pending", { count: pendingCount })}`;
}
