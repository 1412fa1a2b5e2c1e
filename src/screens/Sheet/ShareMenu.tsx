import FileMusic from "lucide-react-native/icons/file-music";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet, Card, MenuRow } from "@/components/ui";
import { useShareSong, useShareSongFile } from "@/hooks/useShareSong";
import type { Song } from "@/lib/songs";

export function ShareMenu({ song, onClose }: { song: Song; onClose: () => void }): ReactElement {
  const { t } = useTranslation(["sheet", "common"]);
  const shareText = useShareSong();
  const shareFile = useShareSongFile();

  function shareAndClose(shareSong: (song: Song) => void): void {
    shareSong(song);
    onClose();
  }

  return (
    <BottomSheet title={t("common:share")} onClose={onClose}>
      <Card>
        <MenuRow
          icon={MessageSquareText}
          label={t("share.text")}
          detail={t("share.textDetail")}
          onPress={() => shareAndClose(shareText)}
        />
        <MenuRow
          icon={FileMusic}
          label={t("share.file")}
          detail={t("share.fileDetail")}
          onPress={() => shareAndClose(shareFile)}
        />
      </Card>
    </BottomSheet>
  );
}
