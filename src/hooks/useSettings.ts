import { createContext, useCallback } from "react";
import { useStore, type StoreApi } from "zustand";

import { saveSettings, type Settings } from "@/storage/settings";

import { useReportSaveError } from "./useReportSaveError";
import { useRequiredContext } from "./useRequiredContext";
import { useServices } from "./useServices";

export const SettingsContext = createContext<StoreApi<Settings> | null>(null);

export function useSettings(): Settings {
  return useStore(useRequiredContext(SettingsContext, "SettingsContext"));
}

/** Returns the function that applies changed settings at once and then stores them. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const store = useRequiredContext(SettingsContext, "SettingsContext");
  const { keyValueStore } = useServices();
  const reportSaveError = useReportSaveError();

  return useCallback(
    (changes) => {
      store.setState(changes);
      saveSettings(keyValueStore, store.getState()).catch(reportSaveError);
    },
    [store, keyValueStore, reportSaveError],
  );
}
