import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SongbookError } from "@/components/SongbookError";
import { Screen, SkeletonForm, TitleBar, useIsTitleBarVisible } from "@/components/ui";
import { createQueryRetry } from "@/hooks/useDatabase";
import { useInitialNoteDraft, useNoteText } from "@/hooks/useNote";
import type { ScreenProps } from "@/navigation/routes";

import { NoteForm } from "./NoteForm";

function NoteContent({ songRef }: { songRef: string }): ReactElement {
  const textQuery = useNoteText(songRef);
  const draftQuery = useInitialNoteDraft(songRef);

  if (textQuery.data !== undefined && draftQuery.data !== undefined) {
    return (
      <NoteForm songRef={songRef} storedText={textQuery.data} initialDraft={draftQuery.data} />
    );
  }
  const retry = createQueryRetry([textQuery, draftQuery]);
  return retry ? <SongbookError onRetry={retry} /> : <SkeletonForm />;
}

export function NotesScreen({ route, navigation }: ScreenProps<"Notes">): ReactElement {
  const { t } = useTranslation("notes");
  const isTitleBarVisible = useIsTitleBarVisible();
  const { songRef, songTitle } = route.params;

  return (
    <Screen>
      {isTitleBarVisible && (
        <TitleBar title={t("title")} subtitle={songTitle} onDismiss={navigation.goBack} />
      )}
      <NoteContent songRef={songRef} />
    </Screen>
  );
}
