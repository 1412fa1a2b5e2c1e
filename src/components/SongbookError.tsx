import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState } from "./ui";

/** Shown when the device's database cannot be opened or read. */
export function SongbookError({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorState title={t("readFailed.title")} message={t("readFailed.message")} onRetry={onRetry} />
  );
}
