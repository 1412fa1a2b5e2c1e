import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ErrorText, Icon, Text, TextButton } from "@/components/ui";
import { CONTROL_HEIGHTS, PAGE_MARGIN, SPACING } from "@/themes";

import type { NoteEditor } from "./useNoteEditor";

/** The counter appears when this many characters remain. */
const COUNTER_THRESHOLD = 500;

function SaveState({ editor }: { editor: NoteEditor }): ReactElement | null {
  const { t } = useTranslation(["notes", "common"]);

  if (editor.isTooLong) {
    return <ErrorText message={t("tooLong")} style={styles.message} />;
  }
  if (editor.hasSaveFailed) {
    return (
      <>
        <ErrorText message={t("notSaved")} style={styles.message} />
        <TextButton label={t("common:tryAgain")} onPress={editor.saveText} />
      </>
    );
  }
  if (!editor.isSaved || editor.text === "") {
    return null;
  }
  return (
    <>
      <Icon icon={Check} size="sm" color="positive" />
      <Text variant="detail" color="labelSecondary">
        {t("saved")}
      </Text>
    </>
  );
}

export function NoteStatus({ editor }: { editor: NoteEditor }): ReactElement {
  const { t } = useTranslation("notes");
  const { text, maxLength, isTooLong } = editor;

  return (
    <View style={styles.line}>
      <SaveState editor={editor} />
      {maxLength - text.length <= COUNTER_THRESHOLD && (
        <Text
          variant="detail"
          color={isTooLong ? "negative" : "labelSecondary"}
          style={styles.counter}
        >
          {t("counter", { length: text.length, limit: maxLength })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHTS.compact,
    paddingHorizontal: PAGE_MARGIN,
  },
  message: { flexShrink: 1 },
  counter: { flexShrink: 0, marginLeft: "auto", fontVariant: ["tabular-nums"] },
});
