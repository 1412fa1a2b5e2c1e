import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/ui";

/** Returns the function that tells the user of a failed write to the device's storage. */
export function useReportSaveError(): () => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useCallback(() => showToast({ message: t("saveFailed") }), [showToast, t]);
}
