import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/ui";
import { useDatabaseMutation } from "@/hooks/useDatabase";
import { useServices } from "@/hooks/useServices";

import { saveCatalogSongs, type SaveOutcome, type SaveRequest } from "./saveCatalogSongs";

export interface SaveAllState {
  /** Null unless songs are being saved. */
  progress: { savedCount: number; totalCount: number } | null;
  saveSongs: (request: SaveRequest) => void;
}

export function useSaveAll(): SaveAllState {
  const { t } = useTranslation(["search", "common"]);
  const { api } = useServices();
  const showToast = useShowToast();
  const [savedCount, setSavedCount] = useState(0);
  const saving = useDatabaseMutation(
    (database, request: SaveRequest) => saveCatalogSongs(api, database, request, setSavedCount),
    reportOutcome,
  );

  function saveSongs(request: SaveRequest): void {
    setSavedCount(0);
    saving.mutate(request);
  }

  function reportOutcome(outcome: SaveOutcome, request: SaveRequest): void {
    const { addedCount, alreadySavedCount, failedCount } = outcome;
    const messageParts = [
      t("saveAll.added", { count: addedCount }),
      alreadySavedCount > 0 && t("saveAll.alreadySaved", { count: alreadySavedCount }),
      failedCount > 0 && t("saveAll.failed", { count: failedCount }),
    ];
    const retryAction = { label: t("common:tryAgain"), onPress: () => saveSongs(request) };
    showToast({
      message: messageParts.filter(Boolean).join(", "),
      action: failedCount > 0 ? retryAction : undefined,
    });
  }

  return {
    progress: saving.isPending
      ? { savedCount, totalCount: saving.variables.songRefs.length }
      : null,
    saveSongs,
  };
}
