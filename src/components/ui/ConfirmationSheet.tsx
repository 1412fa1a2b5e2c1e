import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "@/themes";

import { BottomSheet } from "./BottomSheet";
import { Button, type ButtonProps } from "./Button";
import { Text } from "./Text";

interface ConfirmationSheetProps {
  title: string;
  message: string;
  /** The confirming button. It is destructive unless it names another variant. */
  confirmation: ButtonProps;
  cancelLabel?: string;
  onClose: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmation,
  cancelLabel,
  onClose,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text color="labelSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      <Button variant="destructive" {...confirmation} />
      <Button variant="outline" label={cancelLabel ?? t("cancel")} onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
