import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { SongbookError } from "@/components/SongbookError";
import { Screen, TitleBar } from "@/components/ui";
import { createQueryRetry } from "@/hooks/useDatabase";
import { useIsFavorite } from "@/hooks/useFavorites";
import { useSongPrefs } from "@/hooks/useSongPrefs";
import { parseUserSongId } from "@/lib/songs";
import type { ScreenProps } from "@/navigation/routes";

import { SheetPlaceholder } from "./SheetPlaceholder";
import { SongSheet } from "./SongSheet";
import { useRetainedSong } from "./useRetainedSong";

function SheetLoader({ songRef }: { songRef: string }): ReactElement {
  const navigation = useNavigation();
  const state = useRetainedSong(songRef);
  const prefsQuery = useSongPrefs(songRef);
  const favoriteQuery = useIsFavorite(songRef);

  if (state.status === "ready" && prefsQuery.data && favoriteQuery.data !== undefined) {
    return (
      <SongSheet
        song={state.song}
        isRemovedFromCatalog={state.isRemovedFromCatalog}
        isFavorite={favoriteQuery.data}
        prefs={prefsQuery.data}
      />
    );
  }
  const retry = createQueryRetry([prefsQuery, favoriteQuery]);
  return (
    <>
      <TitleBar onDismiss={navigation.goBack} />
      {retry ? (
        <SongbookError onRetry={retry} />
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
