import { useNavigation } from "@react-navigation/native";
import PenLine from "lucide-react-native/icons/pen-line";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, Card, MenuRow } from "@/components/ui";
import { useShareSong } from "@/hooks/useShareSong";
import { useUserSong } from "@/hooks/useUserSongs";
import type { Song } from "@/lib/songs";
import type { UserSongSummary } from "@/storage/userSongs";

interface SongMenuProps {
  summary: UserSongSummary;
  onPressDelete: () => void;
  onClose: () => void;
}

export function SongMenu({ summary, onPressDelete, onClose }: SongMenuProps): ReactElement {
  const { t } = useTranslation(["mySongs", "common"]);
  const navigation = useNavigation();
  const { data: storedSong } = useUserSong(summary.id);
  const shareSong = useShareSong();

  function handleEdit(): void {
    onClose();
    navigation.navigate("Editor", { userSongId: summary.id });
  }

  function handleShare(song: Song): void {
    onClose();
    shareSong(song);
  }

  return (
    <BottomSheet title={summary.title} subtitle={summary.artist || undefined} onClose={onClose}>
      <Card>
        <MenuRow icon={PenLine} label={t("edit")} onPress={handleEdit} />
        {storedSong && (
          <MenuRow icon={Share} label={t("common:share")} onPress={() => handleShare(storedSong)} />
        )}
        <MenuRow isDestructive icon={Trash} label={t("deletion.action")} onPress={onPressDelete} />
      </Card>
    </BottomSheet>
  );
}
