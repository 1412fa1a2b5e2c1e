import Hand from "lucide-react-native/icons/hand";
import Pin from "lucide-react-native/icons/pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, Text } from "@/components/ui";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { BORDER_WIDTH, CONTROL_HEIGHTS, createStylesHook, SPACING } from "@/themes";

interface DiagramOptionsProps {
  isFretted: boolean;
  /** Absent outside a song. */
  pin?: { isPinned: boolean; onToggle: () => void };
}

export function DiagramOptions({ isFretted, pin }: DiagramOptionsProps): ReactElement {
  const { t } = useTranslation("diagrams");
  const styles = useStyles();
  const { leftHanded } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <View style={styles.footer}>
      <View style={styles.options}>
        {isFretted && (
          <Chip
            variant="outline"
            icon={Hand}
            label={t("leftHanded")}
            isSelected={leftHanded}
            onPress={() => updateSettings({ leftHanded: !leftHanded })}
          />
        )}
        {pin && (
          <Chip
            variant="outline"
            icon={Pin}
            label={t("pin")}
            isSelected={pin.isPinned}
            onPress={pin.onToggle}
          />
        )}
        {!isFretted && !pin && (
          <Text variant="caption" color="labelSecondary">
            {t("pianoFingers")}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.separator,
  },
  options: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHTS.compact,
    // Both chips then fit on one line of a 320 pt phone.
    marginHorizontal: -SPACING.md,
  },
}));
