import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ErrorText } from "@/components/ui";
import type { FieldError } from "@/lib/songs/validation";
import { SPACING } from "@/themes";

export function FieldErrorText({ error }: { error: FieldError }): ReactElement {
  const { t } = useTranslation("mySongs");
  return <ErrorText message={t(`editor.errors.${error.reason}`, error)} style={styles.error} />;
}

const styles = StyleSheet.create({
  error: { paddingBottom: SPACING.md },
});
