import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_FIXED_CONTROL_FONT_SCALE, PAGE_MARGIN, SPACING, type TextVariant } from "@/themes";

import { RoundButton } from "./IconButton";
import { Text } from "./Text";

const DISMISS_ICONS = { back: ChevronLeft, close: X };

export interface TitleBarProps {
  title?: string;
  subtitle?: string;
  titleVariant?: TextVariant;
  dismissKind?: keyof typeof DISMISS_ICONS;
  onDismiss: () => void;
  /** Controls at the right. */
  actions?: ReactNode;
}

/** The top of a pushed screen or a bottom sheet: a back or close button, a title and actions. */
export function TitleBar({
  title,
  subtitle,
  titleVariant = "headline",
  dismissKind = "back",
  onDismiss,
  actions,
}: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const textProps = {
    align: "center",
    maxFontSizeMultiplier: MAX_FIXED_CONTROL_FONT_SCALE,
  } as const;

  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <RoundButton
          icon={DISMISS_ICONS[dismissKind]}
          accessibilityLabel={t(dismissKind)}
          onPress={onDismiss}
        />
      </View>
      {title !== undefined && (
        <View style={styles.titles}>
          <Text role="heading" variant={titleVariant} numberOfLines={1} {...textProps}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="detail" color="labelSecondary" numberOfLines={3} {...textProps}>
              {subtitle}
            </Text>
          )}
        </View>
      )}
      <View style={[title !== undefined && styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.sm,
  },
  side: { flex: 1, flexDirection: "row" },
  titles: { maxWidth: "64%" },
  actions: { flexDirection: "row", justifyContent: "flex-end" },
});
