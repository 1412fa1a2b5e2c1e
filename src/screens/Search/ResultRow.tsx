import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SongRow } from "@/components/SongRow";
import { Icon, Text } from "@/components/ui";
import type { SongSummary } from "@/lib/songs";
import { SPACING } from "@/themes";

import { formatCompactCount } from "./formatCompactCount";

interface ResultRowProps {
  /** A match found on the device has no `ratingCount`. */
  result: SongSummary & { ratingCount?: number };
  isSaved: boolean;
  onPress: () => void;
}

export function ResultRow({ result, isSaved, onPress }: ResultRowProps): ReactElement {
  const { t } = useTranslation("search");
  const count = result.ratingCount;
  const ratingLabel =
    count !== undefined && t("ratingCount", { count, formattedCount: formatCompactCount(count) });

  return (
    <SongRow
      song={result}
      onPress={onPress}
      accessoryLabel={[ratingLabel, isSaved && t("saved")].filter(Boolean).join(", ")}
      accessory={
        <View style={styles.accessory}>
          {isSaved && <Icon icon={Star} size="sm" color="accent" isFilled />}
          {ratingLabel && (
            <Text variant="caption" color="labelSecondary">
              {ratingLabel}
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  accessory: { alignItems: "flex-end", gap: SPACING.xs },
});
