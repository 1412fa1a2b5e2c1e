import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "@/components/ui";

import type { NoteEditor } from "./useNoteEditor";

/** Saves the note before its screen closes, and asks first if it cannot be saved. */
export function UnsavedNoteGuard({ editor }: { editor: NoteEditor }): ReactElement | null {
  const { t } = useTranslation("notes");
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(!editor.isSaved, ({ data: { action } }) => {
    if (editor.isTooLong) {
      setBlockedAction(action);
      return;
    }
    editor.saveText({
      onSuccess: () => navigation.dispatch(action),
      onError: () => setBlockedAction(action),
    });
  });

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmationSheet
      title={t("leave.title")}
      message={
        editor.isTooLong ? t("leave.tooLong", { limit: editor.maxLength }) : t("leave.failed")
      }
      confirmation={{
        label: t("leave.discard"),
        onPress: () => editor.discardText(() => navigation.dispatch(blockedAction)),
      }}
      cancelLabel={t("leave.keepEditing")}
      onClose={() => setBlockedAction(null)}
    />
  );
}
