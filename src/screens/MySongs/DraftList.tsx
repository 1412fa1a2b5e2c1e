import { useNavigation } from "@react-navigation/native";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, MenuRow, SectionLabel } from "@/components/ui";
import type { SongDraftSummary } from "@/storage/songDrafts";

export function DraftList({ drafts }: { drafts: SongDraftSummary[] }): ReactElement {
  const { t } = useTranslation("mySongs");
  const navigation = useNavigation();

  return (
    <>
      <SectionLabel label={t("drafts.label")} />
      <Card>
        {drafts.map(({ id, title }) => (
          <MenuRow
            key={id}
            icon={FilePenLine}
            label={title.trim() || t("drafts.untitled")}
            detail={t("drafts.resume")}
            detailColor="accent"
            onPress={() => navigation.navigate("Editor", { userSongId: id })}
          />
        ))}
      </Card>
    </>
  );
}
