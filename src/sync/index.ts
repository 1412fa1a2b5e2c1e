export { listRejectedRecords, type RejectedRecord } from "@/storage/sync/rejectedRecords";
export { getSyncSummary, type SyncSummary } from "@/storage/sync/summary";

export { openAccountSession, type AccountSession, type SessionServices } from "./accountSession";
export type { AccountState } from "./deviceAccount";
export { AccountError, hasFailure } from "./errors";
export type { SyncProgress } from "./scheduler";
