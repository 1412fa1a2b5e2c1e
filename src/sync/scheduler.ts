import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Database } from "@/storage/database";

const LOCAL_CHANGE_DELAY_MS = 10_000;

export type SyncProgress = { status: "idle" | "syncing" } | { status: "failed"; error: unknown };

interface SchedulerOptions {
  database: Database;
  runSync(signal: AbortSignal): Promise<void>;
  progressStore: StoreApi<SyncProgress>;
}

interface SyncScheduler {
  /** Resolves, and never rejects, once a run that started after the call has ended. */
  requestSync(): Promise<void>;
  stop(): void;
}

export function createProgressStore(): StoreApi<SyncProgress> {
  return createStore<SyncProgress>(() => ({ status: "idle" }));
}

/** Runs one sync at a time: on request, and 10 s after a local change. */
export function startScheduler({
  database,
  runSync,
  progressStore,
}: SchedulerOptions): SyncScheduler {
  const controller = new AbortController();
  const mutex = new Mutex();
  let isRequested = false;
  let changeTimer: ReturnType<typeof setTimeout> | undefined;

  function reportProgress(progress: SyncProgress): void {
    if (!controller.signal.aborted) {
      progressStore.setState(progress, true);
    }
  }

  function cancelChangeTimer(): void {
    clearTimeout(changeTimer);
    changeTimer = undefined;
  }

  async function runIfRequested(): Promise<void> {
    if (!isRequested || controller.signal.aborted) {
      return;
    }
    isRequested = false;
    cancelChangeTimer();
    reportProgress({ status: "syncing" });
    try {
      await runSync(controller.signal);
      reportProgress({ status: "idle" });
    } catch (error) {
      reportProgress({ status: "failed", error });
    }
  }

  /** The requests that arrive during a run share the one run after it. */
  function requestSync(): Promise<void> {
    isRequested = true;
    return mutex.runExclusive(runIfRequested);
  }

  // Later changes do not restart the timer, so continuous typing cannot postpone a sync.
  const unsubscribe = database.subscribe(({ isLocalEdit }) => {
    if (isLocalEdit) {
      changeTimer ??= setTimeout(requestSync, LOCAL_CHANGE_DELAY_MS);
    }
  });

  return {
    requestSync,
    stop() {
      reportProgress({ status: "idle" });
      controller.abort();
      cancelChangeTimer();
      unsubscribe();
    },
  };
}
