import Info from "lucide-react-native/icons/info";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner, IconButton, SegmentedControl } from "@/components/ui";
import type { SongFieldErrors } from "@/lib/songs/validation";
import { SPACING } from "@/themes";

import { DetailFields } from "./DetailFields";
import { FieldErrorText } from "./FieldErrorText";
import type { SongEditor } from "./useSongEditor";

const EDITOR_MODES = ["write", "preview"] as const;

export type EditorMode = (typeof EDITOR_MODES)[number];

interface FormHeaderProps {
  editor: SongEditor;
  errors: SongFieldErrors;
  mode: EditorMode;
  onSelectMode: (mode: EditorMode) => void;
  onFocusDetailField: () => void;
  /** Absent while there is no stored song to delete. */
  onPressDelete?: () => void;
}

/** Everything above the body, in both modes. */
export function FormHeader({
  editor,
  errors,
  mode,
  onSelectMode,
  onFocusDetailField,
  onPressDelete,
}: FormHeaderProps): ReactElement {
  const { t } = useTranslation("mySongs");
  return (
    <View style={styles.header}>
      {editor.notice && <Banner icon={Info} message={t(`editor.notices.${editor.notice}`)} />}
      <DetailFields
        fields={editor.fields}
        errors={errors}
        onChangeField={editor.changeField}
        onFocus={onFocusDetailField}
      />
      <View style={styles.controls}>
        <View style={styles.modeSwitch}>
          <SegmentedControl
            values={EDITOR_MODES}
            selectedValue={mode}
            getLabel={(value) => t(`editor.modes.${value}`)}
            onSelect={onSelectMode}
          />
        </View>
        {onPressDelete && (
          <IconButton
            icon={Trash}
            color="negative"
            accessibilityLabel={t("deletion.action")}
            onPress={onPressDelete}
          />
        )}
      </View>
      {errors.body && <FieldErrorText error={errors.body} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  controls: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  modeSwitch: { flex: 1 },
});
