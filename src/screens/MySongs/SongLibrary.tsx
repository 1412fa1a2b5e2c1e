import { useNavigation } from "@react-navigation/native";
import FileInput from "lucide-react-native/icons/file-input";
import PenLine from "lucide-react-native/icons/pen-line";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SongbookError } from "@/components/SongbookError";
import { SongFilterField } from "@/components/SongFilterField";
import { Button, Chip, EmptyState, SectionLabel, SkeletonRows } from "@/components/ui";
import { createQueryRetry } from "@/hooks/useDatabase";
import { useSongDrafts } from "@/hooks/useSongDraft";
import { useUserSongs } from "@/hooks/useUserSongs";
import { PAGE_MARGIN, SPACING } from "@/themes";

import { DraftList } from "./DraftList";
import { SongList } from "./SongList";

export function SongLibrary({ onPressImport }: { onPressImport: () => void }): ReactElement {
  const { t } = useTranslation(["mySongs", "common"]);
  const navigation = useNavigation();
  const [filterText, setFilterText] = useState("");
  const allSongsQuery = useUserSongs("");
  const songsQuery = useUserSongs(filterText);
  const draftsQuery = useSongDrafts();

  function openEditor(): void {
    navigation.navigate("Editor", {});
  }

  const retry = createQueryRetry([allSongsQuery, songsQuery, draftsQuery]);
  if (retry) {
    return <SongbookError onRetry={retry} />;
  }
  if (!allSongsQuery.data || !songsQuery.data || !draftsQuery.data) {
    return <SkeletonRows />;
  }

  const songCount = allSongsQuery.data.length;
  const songs = songsQuery.data;
  const drafts = draftsQuery.data;
  if (songCount === 0 && drafts.length === 0) {
    return (
      <EmptyState icon={PenLine} title={t("empty.title")} message={t("empty.message")}>
        <Button icon={Plus} label={t("newSong")} onPress={openEditor} />
        <Button variant="plain" label={t("importFile")} onPress={onPressImport} />
      </EmptyState>
    );
  }

  const header = (
    <>
      {drafts.length > 0 && filterText === "" && <DraftList drafts={drafts} />}
      <SectionLabel label={t("common:songCount", { count: songs.length })}>
        <View style={styles.actions}>
          <Chip
            variant="outline"
            icon={FileInput}
            label={t("importShort")}
            accessibilityLabel={t("importFile")}
            onPress={onPressImport}
          />
          <Chip variant="accent" icon={Plus} label={t("newSong")} onPress={openEditor} />
        </View>
      </SectionLabel>
    </>
  );

  return (
    <>
      <SongFilterField
        songCount={songCount}
        value={filterText}
        onChangeText={setFilterText}
        style={styles.filter}
      />
      {songs.length === 0 && filterText !== "" ? (
        <EmptyState
          icon={SearchX}
          title={t("noMatches.title")}
          message={t("noMatches.message", { text: filterText })}
        >
          <Button label={t("noMatches.action")} onPress={() => setFilterText("")} />
        </EmptyState>
      ) : (
        <SongList songs={songs} header={header} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.lg },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, maxWidth: "100%" },
});
