import { StackActions, useNavigation } from "@react-navigation/native";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SongbookError } from "@/components/SongbookError";
import { Button, EmptyState, ErrorState, Skeleton, SkeletonBar } from "@/components/ui";
import type { SongState } from "@/hooks/useSong";
import { CONTROL_HEIGHTS, SPACING } from "@/themes";

const LINE_WIDTHS = ["78%", "64%", "86%", "58%", "72%", "82%"] as const;

function SheetSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.pair}>
        <SkeletonBar width="60%" height={SPACING.xxl} />
        <SkeletonBar width="40%" height={SPACING.lg} />
      </View>
      <SkeletonBar width="52%" height={CONTROL_HEIGHTS.compact} />
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={styles.pair}>
          <SkeletonBar width="12%" />
          <SkeletonBar width={width} />
        </View>
      ))}
    </Skeleton>
  );
}

interface SheetPlaceholderProps {
  state: SongState;
  isOwnSong: boolean;
}

/** Fills the screen while there is no sheet to show. */
export function SheetPlaceholder({ state, isOwnSong }: SheetPlaceholderProps): ReactElement {
  const { t } = useTranslation(["sheet", "common"]);
  const navigation = useNavigation();

  switch (state.status) {
    case "failed":
      return isOwnSong ? (
        <SongbookError onRetry={state.retry} />
      ) : (
        <ErrorState title={t("failed.title")} message={t("failed.message")} onRetry={state.retry} />
      );
    case "notFound":
      return (
        <EmptyState
          icon={SearchX}
          title={t("notFound.title")}
          message={t(isOwnSong ? "notFound.ownMessage" : "notFound.catalogMessage")}
        >
          <Button
            label={t("common:findSong")}
            onPress={() => navigation.dispatch(StackActions.popTo("Home", { screen: "Search" }))}
          />
        </EmptyState>
      );
    default:
      return <SheetSkeleton />;
  }
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.xl },
  pair: { gap: SPACING.sm },
});
