import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "@/components/ui";

import type { SongEditor } from "./useSongEditor";

/** Asks before the close button, the back button or a back swipe discards unsaved text. */
export function UnsavedSongGuard({ editor }: { editor: SongEditor }): ReactElement | null {
  const { t } = useTranslation("mySongs", { keyPrefix: "editor.leave" });
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(editor.hasChanges, ({ data: { action } }) =>
    editor.hasEnded() ? navigation.dispatch(action) : setBlockedAction(action),
  );

  return (
    blockedAction && (
      <ConfirmationSheet
        title={t("title")}
        message={t("message")}
        confirmation={{
          label: t("discard"),
          onPress: () => editor.discardDraft(() => navigation.dispatch(blockedAction)),
        }}
        cancelLabel={t("keepEditing")}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
