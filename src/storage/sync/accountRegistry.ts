/** Which songbook file belongs to which account, and which file is open. */
import { array, object, string, type InferType } from "yup";

import type { KeyValueStore } from "@/services/types";
import { readStoredJson } from "@/storage/storedJson";

/** The suffix is the format version. */
const REGISTRY_KEY = "accounts.v1";

export const INITIAL_FILE_NAME = "songbook.db";

/** "expired" means that the server refused the token, and the user has not signed in again. */
const ACCOUNT_STATUSES = ["guest", "signedIn", "expired"] as const;

const fileSchema = object({
  fileName: string().required(),
  /** Null for the guest's file, and once the file's account is deleted. */
  userId: string().nullable().defined(),
  email: string().nullable().defined(),
}).required();

const registrySchema = object({
  status: string().oneOf(ACCOUNT_STATUSES).required(),
  openFile: fileSchema,
  otherFiles: array(fileSchema).required(),
}).required();

type SongbookFile = InferType<typeof fileSchema>;

export type AccountRegistry = InferType<typeof registrySchema>;

export type AccountStatus = AccountRegistry["status"];

export interface Account {
  userId: string;
  email: string;
}

/** The registry of a signed-out device whose initial file belongs to `userId`. */
export function createAccountRegistry(userId: string | null): AccountRegistry {
  return {
    status: "guest",
    openFile: { fileName: INITIAL_FILE_NAME, userId, email: null },
    otherFiles: [],
  };
}

/** Returns null if no valid registry is stored. */
export async function loadAccountRegistry(store: KeyValueStore): Promise<AccountRegistry | null> {
  const registry = await readStoredJson(store, REGISTRY_KEY);
  return registrySchema.isValidSync(registry, { strict: true }) ? registry : null;
}

export function saveAccountRegistry(
  store: KeyValueStore,
  registry: AccountRegistry,
): Promise<void> {
  return store.setItem(REGISTRY_KEY, JSON.stringify(registry));
}

function selectFileName(files: SongbookFile[], openFile: SongbookFile, account: Account): string {
  // An email keeps its file when its account is deleted and created again under a new id.
  const ownFile = files.find(
    (file) => file.userId === account.userId || file.email === account.email,
  );
  if (ownFile) {
    return ownFile.fileName;
  }
  return openFile.userId === null ? openFile.fileName : `songbook-${account.userId}.db`;
}

/** Opens the account's own file, else adopts the open file if it has no owner, else adds a file. */
export function registerSignIn(registry: AccountRegistry, account: Account): AccountRegistry {
  const files = [registry.openFile, ...registry.otherFiles];
  const fileName = selectFileName(files, registry.openFile, account);
  return {
    status: "signedIn",
    openFile: { fileName, ...account },
    otherFiles: files.filter((file) => file.fileName !== fileName),
  };
}

/** Leaves the open file without an owner, so that a later account can adopt it. */
export function registerAccountDeletion(registry: AccountRegistry): AccountRegistry {
  return { ...registry, status: "guest", openFile: { ...registry.openFile, userId: null } };
}
