import { useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { createStore, type StoreApi } from "zustand";

import { useServices } from "@/hooks/useServices";
import { SettingsContext } from "@/hooks/useSettings";
import { DEFAULT_SETTINGS, loadSettings, type Settings } from "@/storage/settings";

export function SettingsProvider({ children }: PropsWithChildren): ReactElement | null {
  const { keyValueStore } = useServices();
  const [store, setStore] = useState<StoreApi<Settings> | null>(null);

  useEffect(() => {
    void loadSettings(keyValueStore)
      // Unreadable settings must not keep the user from the songbook.
      .catch(() => DEFAULT_SETTINGS)
      .then((settings) => setStore(createStore(() => settings)));
  }, [keyValueStore]);

  return store && <SettingsContext value={store}>{children}</SettingsContext>;
}
