import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, Icon, SectionLabel, Text } from "@/components/ui";
import { SPACING } from "@/themes";

import type { Refusal, RefusedFile } from "./readPickedFiles";

const BYTES_PER_MEGABYTE = 1_000_000;

/** The limit in the unit that its message names. */
function getDisplayedLimit(refusal: Refusal): number | undefined {
  if (refusal.reason === "fileTooLarge") {
    return refusal.limit / BYTES_PER_MEGABYTE;
  }
  return "limit" in refusal ? refusal.limit : undefined;
}

export function RefusedFiles({ files }: { files: RefusedFile[] }): ReactElement {
  const { t } = useTranslation("mySongs");
  return (
    <>
      <SectionLabel label={t("import.refused", { count: files.length })} />
      <Card>
        {files.map(({ fileName, refusal }, index) => (
          <View key={index} accessible role="alert" style={styles.row}>
            <Icon icon={FileX} color="negative" />
            <View style={styles.texts}>
              <Text variant="bodyStrong" numberOfLines={2}>
                {fileName}
              </Text>
              <Text variant="detail" color="labelSecondary">
                {t(`import.refusals.${refusal.reason}`, { limit: getDisplayedLimit(refusal) })}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
