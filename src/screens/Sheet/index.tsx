import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { SongbookError } from "@/components/SongbookError";
import { Screen, TitleBar } from "@/components/ui";
import { useSongPrefs } from "@/hooks/useSongPrefs";
import { parseUserSongId } from "@/lib/songs";
import type { ScreenProps } from "@/navigation/routes";

import { SheetPlaceholder } from "./SheetPlaceholder";
import { SongSheet } from "./SongSheet";
import { useOpenSong } from "./useOpenSong";

function SheetLoader({ songRef }: { songRef: string }): ReactElement {
  const navigation = useNavigation();
  const state = useOpenSong(songRef);
  const prefsQuery = useSongPrefs(songRef);

  if (state.status === "ready" && prefsQuery.data) {
    return (
      <SongSheet
        song={state.song}
        isRemovedFromCatalog={state.isRemovedFromCatalog}
        prefs={prefsQuery.data}
      />
    );
  }
  return (
    <>
      <TitleBar onDismiss={navigation.goBack} />
      {prefsQuery.isError ? (
        <SongbookError onRetry={prefsQuery.refetch} />
      ) : (
        <SheetPlaceholder state={state} isOwnSong={parseUserSongId(songRef) !== null} />
      )}
    </>
  );
}

export function SheetScreen({ route }: ScreenProps<"Sheet">): ReactElement {
  const { songRef } = route.params;
  return (
    <Screen>
      <SheetLoader key={songRef} songRef={songRef} />
    </Screen>
  );
}
