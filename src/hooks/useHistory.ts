import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/ui";
import {
  clearHistory,
  listHistory,
  removeHistoryEntry,
  restoreHistoryEntry,
  type HistoryEntry,
} from "@/storage/history";

import { useDatabaseMutation, useDatabaseQuery } from "./useDatabase";

export function useHistory(): UseQueryResult<HistoryEntry[]> {
  return useDatabaseQuery({ queryKey: ["history"], recordTypes: ["history"], read: listHistory });
}

/** Returns the function that removes an entry and offers to undo it. */
export function useRemoveHistoryEntry(): (entry: HistoryEntry) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const restoration = useDatabaseMutation(restoreHistoryEntry);

  return useDatabaseMutation(
    (database, entry: HistoryEntry) => removeHistoryEntry(database, entry.id),
    (_result, entry) =>
      showToast({
        message: t("removed", { name: entry.title }),
        action: { label: t("undo"), onPress: () => restoration.mutate(entry) },
      }),
  ).mutate;
}

export function useClearHistory(): () => void {
  return useDatabaseMutation(clearHistory).mutate;
}
