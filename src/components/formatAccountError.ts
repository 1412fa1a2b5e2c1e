import { t } from "i18next";

import { AccountError } from "@/sync";

/** Any error but an `AccountError` comes from the device's storage. */
export function formatAccountError(error: Error, { isGuest }: { isGuest: boolean }): string {
  if (!(error instanceof AccountError)) {
    return t("saveFailed");
  }
  const staysGuest = isGuest && error.failure === "unreachable";
  return t(`account:failures.${staysGuest ? "unreachableAsGuest" : error.failure}`);
}
