import type { UseQueryResult } from "@tanstack/react-query";
import { createContext } from "react";
import { useStore } from "zustand";

import {
  getSyncSummary,
  listRejectedRecords,
  type AccountSession,
  type AccountState,
  type RejectedRecord,
  type SyncProgress,
  type SyncSummary,
} from "@/sync";

import { useDatabaseQuery } from "./useDatabase";
import { useRequiredContext } from "./useRequiredContext";

export const SessionContext = createContext<AccountSession | null>(null);

export function useAccountSession(): AccountSession {
  return useRequiredContext(SessionContext, "SessionContext");
}

export function useAccount(): AccountState {
  return useStore(useAccountSession().accountStore);
}

export function useSyncProgress(): SyncProgress {
  return useStore(useAccountSession().progressStore);
}

export function useSyncSummary(): UseQueryResult<SyncSummary> {
  return useDatabaseQuery({ queryKey: ["syncSummary"], recordTypes: "any", read: getSyncSummary });
}

export function useRejectedRecords(): UseQueryResult<RejectedRecord[]> {
  return useDatabaseQuery({
    queryKey: ["rejectedRecords"],
    recordTypes: "any",
    read: listRejectedRecords,
  });
}
