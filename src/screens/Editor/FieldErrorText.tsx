import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet } from "react-native";

import { Text } from "@/components/ui";
import type { FieldError } from "@/lib/songs/validation";
import { SPACING } from "@/themes";

export function FieldErrorText({ error }: { error: FieldError }): ReactElement {
  const { t } = useTranslation("mySongs");
  const message = t(`editor.errors.${error.reason}`, error);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="detail" color="negative" style={styles.error}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: SPACING.md },
});
