import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { DeleteSongSheet } from "@/components/DeleteSongSheet";
import { SongRow } from "@/components/SongRow";
import { CardRow, playSelectionHaptic, SwipeToRemove, useContentPadding } from "@/components/ui";
import { useDatabaseMutation } from "@/hooks/useDatabase";
import { deleteUserSong, type UserSongSummary } from "@/storage/userSongs";

import { SongMenu } from "./SongMenu";

/** The list would otherwise scroll to keep its first row in view when the filter changes. */
const NO_OFFSET_CORRECTION = { disabled: true };

interface OpenDialog {
  kind: "menu" | "deletion";
  song: UserSongSummary;
}

interface SongListProps {
  songs: UserSongSummary[];
  header: ReactElement;
}

export function SongList({ songs, header }: SongListProps): ReactElement {
  const { t } = useTranslation(["mySongs", "common"]);
  const navigation = useNavigation();
  const contentPadding = useContentPadding();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const deletion = useDatabaseMutation(deleteUserSong, closeDialog);

  function closeDialog(): void {
    setDialog(null);
  }

  function openSheet({ songRef }: UserSongSummary): void {
    Keyboard.dismiss();
    navigation.navigate("Sheet", { songRef });
  }

  function openMenu(song: UserSongSummary): void {
    playSelectionHaptic();
    setDialog({ kind: "menu", song });
  }

  return (
    <>
      <FlashList
        data={songs}
        keyExtractor={(song) => song.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_OFFSET_CORRECTION}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={header}
        renderItem={({ item: song, index }) => (
          <CardRow index={index} rowCount={songs.length}>
            <SwipeToRemove
              label={t("common:delete")}
              onRemove={() => setDialog({ kind: "deletion", song })}
            >
              <SongRow
                song={song}
                onPress={() => openSheet(song)}
                onLongPress={() => openMenu(song)}
                accessibilityActions={[{ name: "longpress", label: t("showMenu") }]}
                onAccessibilityAction={() => openMenu(song)}
              />
            </SwipeToRemove>
          </CardRow>
        )}
      />
      {dialog?.kind === "menu" && (
        <SongMenu
          summary={dialog.song}
          onPressDelete={() => setDialog({ ...dialog, kind: "deletion" })}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === "deletion" && (
        <DeleteSongSheet
          songTitle={dialog.song.title}
          onDelete={() => deletion.mutate(dialog.song.id)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
