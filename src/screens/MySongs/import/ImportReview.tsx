import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  CardRow,
  Chip,
  PageList,
  playSelectionHaptic,
  SectionLabel,
  useContentPadding,
  useShowToast,
} from "@/components/ui";
import { useDatabaseMutation } from "@/hooks/useDatabase";
import { createUserSongs } from "@/storage/userSongs";
import { BORDER_WIDTH, createStylesHook, PAGE_MARGIN, SPACING } from "@/themes";

import { FoundSongRow } from "./FoundSongRow";
import type { FoundSong, ImportResult } from "./readPickedFiles";
import { RefusedFiles } from "./RefusedFiles";

interface ImportReviewProps extends ImportResult {
  onPickFiles: () => void;
  onClose: () => void;
}

/** Shows what the picked files hold, and saves the songs that the user leaves selected. */
export function ImportReview({
  songs,
  refusedFiles,
  onPickFiles,
  onClose,
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation(["mySongs", "common"]);
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const showToast = useShowToast();
  const [selectedSongs, setSelectedSongs] = useState(() =>
    songs.filter((song) => !song.isDuplicate),
  );
  const areAllSelected = selectedSongs.length === songs.length;
  // A ref, because a second tap can arrive before the button is disabled.
  const isSubmittedRef = useRef(false);
  const creation = useDatabaseMutation(createUserSongs, (ids) => {
    showToast({ message: t("import.done", { count: ids.length }) });
    onClose();
  });

  function toggleSong(song: FoundSong): void {
    playSelectionHaptic();
    setSelectedSongs((current) =>
      current.includes(song) ? current.filter((other) => other !== song) : [...current, song],
    );
  }

  function importSongs(): void {
    if (isSubmittedRef.current) {
      return;
    }
    isSubmittedRef.current = true;
    const songFields = selectedSongs.map((song) => song.fields);
    creation.mutate(songFields, { onError: () => (isSubmittedRef.current = false) });
  }

  const header = (
    <>
      {refusedFiles.length > 0 && <RefusedFiles files={refusedFiles} />}
      {songs.length > 0 && (
        <SectionLabel label={t("import.found", { count: songs.length })}>
          {songs.length > 1 && (
            <Chip
              variant="outline"
              label={areAllSelected ? t("import.selectNone") : t("import.selectAll")}
              onPress={() => setSelectedSongs(areAllSelected ? [] : songs)}
            />
          )}
        </SectionLabel>
      )}
    </>
  );

  return (
    <>
      <PageList
        data={songs}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <CardRow index={index} rowCount={songs.length}>
            <FoundSongRow
              song={item}
              isSelected={selectedSongs.includes(item)}
              onToggle={() => toggleSong(item)}
            />
          </CardRow>
        )}
      />
      <View style={[styles.actions, contentPadding]}>
        <Button variant="outline" label={t("common:cancel")} onPress={onClose} />
        <View style={styles.mainAction}>
          {songs.length === 0 ? (
            <Button label={t("import.chooseAgain")} onPress={onPickFiles} />
          ) : (
            <Button
              label={t("import.confirm", { count: selectedSongs.length })}
              isDisabled={selectedSongs.length === 0}
              isBusy={creation.isPending}
              onPress={importSongs}
            />
          )}
        </View>
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { padding: PAGE_MARGIN, paddingTop: SPACING.xs },
  actions: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.separator,
  },
  mainAction: { flex: 1 },
}));
