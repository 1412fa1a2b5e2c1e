import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { BORDER_WIDTH, createStylesHook, MIN_TOUCH_TARGET, RADII, SPACING } from "@/themes";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { TextButton, type Action } from "./TextButton";

interface BannerProps {
  icon: LucideIcon;
  message: string;
  action?: Action;
}

export function Banner({ icon, message, action }: BannerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Icon icon={icon} size="sm" />
      <Text role="alert" variant="detail" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.md,
    borderCurve: "continuous",
    borderWidth: BORDER_WIDTH,
    borderColor: colors.separator,
    backgroundColor: colors.backgroundElevated,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
}));
