import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { SearchResult } from "@/api/catalog";
import { SongRow } from "@/components/SongRow";
import { Text } from "@/components/ui";

import { formatCompactCount } from "./formatCompactCount";

interface ResultRowProps {
  result: SearchResult;
  onPress: () => void;
}

export function ResultRow({ result, onPress }: ResultRowProps): ReactElement {
  const { t } = useTranslation("search");
  const count = result.ratingCount;
  const ratingLabel = t("ratingCount", { count, formattedCount: formatCompactCount(count) });

  return (
    <SongRow
      song={result}
      onPress={onPress}
      accessoryLabel={ratingLabel}
      accessory={
        <Text variant="caption" color="labelSecondary">
          {ratingLabel}
        </Text>
      }
    />
  );
}
