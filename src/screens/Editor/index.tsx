import type { ReactElement } from "react";

import { Screen, TitleBar } from "@/components/ui";
import type { ScreenProps } from "@/navigation/routes";

import { EditorPlaceholder } from "./EditorPlaceholder";
import { SongForm } from "./SongForm";
import { useEditorSource } from "./useEditorSource";

export function EditorScreen({ route, navigation }: ScreenProps<"Editor">): ReactElement {
  const state = useEditorSource(route.params);

  if (state.status === "ready") {
    return (
      <Screen>
        <SongForm {...state.source} />
      </Screen>
    );
  }
  return (
    <Screen>
      <TitleBar dismissKind="close" onDismiss={navigation.goBack} />
      <EditorPlaceholder state={state} />
    </Screen>
  );
}
