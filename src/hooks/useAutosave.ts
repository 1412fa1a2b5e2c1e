import { useDebouncedCallback, type DebouncedState } from "use-debounce";

import { useAppStateChange } from "./useAppStateChange";

const AUTOSAVE_DEBOUNCE_MS = 500;
const AUTOSAVE_MAX_DELAY_MS = 2000;

/**
 * Returns the function that schedules `save`. A scheduled call runs at once when the caller
 * unmounts or the app leaves the foreground.
 */
export function useAutosave(save: () => void): DebouncedState<() => void> {
  const scheduleSave = useDebouncedCallback(save, AUTOSAVE_DEBOUNCE_MS, {
    maxWait: AUTOSAVE_MAX_DELAY_MS,
    flushOnExit: true,
  });
  useAppStateChange(() => scheduleSave.flush());
  return scheduleSave;
}
