import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeleteSongSheet } from "@/components/DeleteSongSheet";
import { SongRow } from "@/components/SongRow";
import { CardRow, PageList, playSelectionHaptic, SwipeToRemove } from "@/components/ui";
import { useDatabaseMutation } from "@/hooks/useDatabase";
import { useOpenSong } from "@/hooks/useOpenSong";
import { deleteUserSong, type UserSongSummary } from "@/storage/userSongs";

import { SongMenu } from "./SongMenu";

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
  const openSong = useOpenSong();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const deletion = useDatabaseMutation(deleteUserSong, closeDialog);

  function closeDialog(): void {
    setDialog(null);
  }

  function openMenu(song: UserSongSummary): void {
    playSelectionHaptic();
    setDialog({ kind: "menu", song });
  }

  return (
    <>
      <PageList
        data={songs}
        keyExtractor={(song) => song.id}
        ListHeaderComponent={header}
        renderItem={({ item: song, index }) => (
          <CardRow index={index} rowCount={songs.length}>
            <SwipeToRemove
              label={t("common:delete")}
              onRemove={() => setDialog({ kind: "deletion", song })}
            >
              <SongRow
                song={song}
                onPress={() => openSong(song.songRef)}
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
