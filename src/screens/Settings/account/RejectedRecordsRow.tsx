import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BottomSheet, Card, MenuRow, Text } from "@/components/ui";
import type { RejectedRecord } from "@/sync";
import { SPACING } from "@/themes";

export function RejectedRecordsRow({ records }: { records: RejectedRecord[] }): ReactElement {
  const { t } = useTranslation("account", { keyPrefix: "rejected" });
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <>
      <MenuRow
        isDestructive
        icon={TriangleAlert}
        label={t("count", { count: records.length })}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && (
        <BottomSheet title={t("title")} onClose={() => setIsListOpen(false)}>
          <Text color="labelSecondary" align="center">
            {t("message")}
          </Text>
          <Card>
            {records.map(({ id, recordType, label, reason }) => (
              <View key={id} accessible style={styles.record}>
                <Text variant="bodyStrong">
                  {[t(`recordTypes.${recordType}`), label].filter(Boolean).join(" · ")}
                </Text>
                <Text variant="detail" color="labelSecondary">
                  {reason}
                </Text>
              </View>
            ))}
          </Card>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  record: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
