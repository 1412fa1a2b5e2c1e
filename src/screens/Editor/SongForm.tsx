import { StackActions, useNavigation } from "@react-navigation/native";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { DeleteSongSheet } from "@/components/DeleteSongSheet";
import { Button, TitleBar, useIsTitleBarVisible } from "@/components/ui";
import { buildUserSongRef } from "@/lib/songs";
import { validateSongFields, validateSongLengths } from "@/lib/songs/validation";

import { FormHeader, type EditorMode } from "./FormHeader";
import { SongPreview } from "./SongPreview";
import { UnsavedSongGuard } from "./UnsavedSongGuard";
import type { EditorSource } from "./useDraftState";
import { useSongEditor } from "./useSongEditor";
import { WritingView } from "./WritingView";

export function SongForm(source: EditorSource): ReactElement {
  const { t } = useTranslation(["mySongs", "common"]);
  const navigation = useNavigation();
  const isTitleBarVisible = useIsTitleBarVisible();
  const editor = useSongEditor(source);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isNewSong] = useState(source.song === null);
  const [mode, setMode] = useState<EditorMode>("write");
  const [hasChordBar, setHasChordBar] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function closeAfterSave(): void {
    if (isNewSong) {
      navigation.dispatch(StackActions.replace("Sheet", { songRef: buildUserSongRef(source.id) }));
    } else {
      navigation.goBack();
    }
  }

  function submitSong(): void {
    Keyboard.dismiss();
    setIsSubmitted(true);
    if (Object.keys(validateSongFields(editor.fields)).length > 0) {
      setMode("write");
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    editor.saveSong(closeAfterSave);
  }

  const header = (
    <FormHeader
      editor={editor}
      errors={isSubmitted ? validateSongFields(editor.fields) : validateSongLengths(editor.fields)}
      mode={mode}
      onSelectMode={setMode}
      onFocusDetailField={() => setHasChordBar(false)}
      onPressDelete={source.song ? () => setIsConfirmingDeletion(true) : undefined}
    />
  );

  return (
    <>
      {isTitleBarVisible && (
        <TitleBar
          title={isNewSong ? t("newSong") : t("editor.editSong")}
          dismissKind="close"
          onDismiss={navigation.goBack}
          actions={<Button size="regular" label={t("common:save")} onPress={submitSong} />}
        />
      )}
      {mode === "write" ? (
        <WritingView
          editor={editor}
          header={header}
          scrollRef={scrollRef}
          hasChordBar={hasChordBar}
          onFocusBody={() => setHasChordBar(true)}
        />
      ) : (
        <SongPreview body={editor.fields.body} header={header} />
      )}
      {isConfirmingDeletion && source.song && (
        <DeleteSongSheet
          songTitle={source.song.title}
          onDelete={() => editor.deleteSong(() => navigation.dispatch(StackActions.popToTop()))}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
      <UnsavedSongGuard editor={editor} />
    </>
  );
}
