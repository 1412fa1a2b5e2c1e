import { useNavigation } from "@react-navigation/native";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Pencil from "lucide-react-native/icons/pencil";
import Printer from "lucide-react-native/icons/printer";
import Share from "lucide-react-native/icons/share";
import SquarePlay from "lucide-react-native/icons/square-play";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GlassSurface, IconButton, playSelectionHaptic, SelectionSpring } from "@/components/ui";
import { useAddFavorite, useRemoveFavorite } from "@/hooks/useFavorites";
import { useNoteText } from "@/hooks/useNote";
import { parseUserSongId, type Song } from "@/lib/songs";
import { createStylesHook, RADII, SPACING } from "@/themes";

function NotesButton({ song: { songRef, title } }: { song: Song }): ReactElement {
  const { t } = useTranslation("sheet");
  const styles = useStyles();
  const navigation = useNavigation();
  const hasNote = Boolean(useNoteText(songRef).data);

  return (
    <View>
      <IconButton
        icon={NotebookPen}
        accessibilityLabel={t(hasNote ? "actions.notesWithText" : "actions.notes")}
        onPress={() => navigation.navigate("Notes", { songRef, songTitle: title })}
      />
      {hasNote && <View style={styles.noteDot} />}
    </View>
  );
}

interface FavoriteButtonProps {
  song: Song;
  isFavorite: boolean;
}

function FavoriteButton({ song, isFavorite }: FavoriteButtonProps): ReactElement {
  const { t } = useTranslation("sheet");
  const addFavorite = useAddFavorite();
  const removeFavorite = useRemoveFavorite();

  function toggleFavorite(): void {
    playSelectionHaptic();
    if (isFavorite) {
      removeFavorite(song.songRef);
    } else {
      addFavorite(song);
    }
  }

  return (
    <SelectionSpring isSelected={isFavorite}>
      <IconButton
        icon={Star}
        color={isFavorite ? "accent" : "labelPrimary"}
        isFilled={isFavorite}
        accessibilityLabel={t(isFavorite ? "actions.removeFavorite" : "actions.addFavorite")}
        onPress={toggleFavorite}
      />
    </SelectionSpring>
  );
}

interface SongActionsProps extends FavoriteButtonProps {
  onShare: () => void;
  onPrint: () => void;
}

export function SongActions({
  song,
  isFavorite,
  onShare,
  onPrint,
}: SongActionsProps): ReactElement {
  const { t } = useTranslation(["sheet", "common"]);
  const navigation = useNavigation();
  const { videoId } = song;
  const userSongId = parseUserSongId(song.songRef);

  return (
    <GlassSurface>
      {videoId !== null && (
        <IconButton
          icon={SquarePlay}
          accessibilityLabel={t("actions.video")}
          onPress={() => navigation.navigate("Video", { videoId, songTitle: song.title })}
        />
      )}
      {userSongId !== null && (
        <IconButton
          icon={Pencil}
          accessibilityLabel={t("actions.edit")}
          onPress={() => navigation.navigate("Editor", { userSongId })}
        />
      )}
      <NotesButton song={song} />
      <IconButton icon={Share} accessibilityLabel={t("common:share")} onPress={onShare} />
      <IconButton icon={Printer} accessibilityLabel={t("actions.print")} onPress={onPrint} />
      <FavoriteButton song={song} isFavorite={isFavorite} />
    </GlassSurface>
  );
}

const useStyles = createStylesHook((colors) => ({
  noteDot: {
    position: "absolute",
    top: SPACING.sm,
    right: SPACING.xs,
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
    pointerEvents: "none",
  },
}));
