import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "./ui";

interface DeleteSongSheetProps {
  songTitle: string;
  onDelete: () => void;
  onClose: () => void;
}

/** Asks before an own song is deleted. */
export function DeleteSongSheet({
  songTitle,
  onDelete,
  onClose,
}: DeleteSongSheetProps): ReactElement {
  const { t } = useTranslation(["mySongs", "common"]);
  return (
    <ConfirmationSheet
      title={t("deletion.title")}
      message={t("deletion.message", { title: songTitle })}
      confirmation={{ label: t("common:delete"), onPress: onDelete }}
      onClose={onClose}
    />
  );
}
