import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { ErrorText, IconTile, Text, useContentPadding } from "@/components/ui";
import { CONTROL_HEIGHTS, MAX_FORM_WIDTH, SPACING } from "@/themes";

/** Keeps the error and the first button, below the field, above the keyboard too. */
const KEYBOARD_CLEARANCE = 2 * CONTROL_HEIGHTS.large + SPACING.xxl;

interface StepLayoutProps {
  icon: LucideIcon;
  title: string;
  message: string;
  field: ReactNode;
  errorMessage: string | null;
  /** The step's buttons. */
  children: ReactNode;
}

export function StepLayout({
  icon,
  title,
  message,
  field,
  errorMessage,
  children,
}: StepLayoutProps): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding]}
    >
      <View style={styles.introduction}>
        <IconTile icon={icon} size="large" />
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="labelSecondary" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.group}>
        {field}
        {errorMessage !== null && <ErrorText message={errorMessage} align="center" />}
      </View>
      <View style={styles.group}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: "center",
    gap: SPACING.xl,
    width: "100%",
    maxWidth: MAX_FORM_WIDTH,
    paddingTop: SPACING.lg,
  },
  introduction: { alignItems: "center", gap: SPACING.sm },
  title: { marginTop: SPACING.sm },
  group: { gap: SPACING.sm },
});
