import { StackActions, useNavigation } from "@react-navigation/native";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SongbookError } from "@/components/SongbookError";
import { Button, EmptyState, SkeletonForm } from "@/components/ui";

import type { UnreadySourceState } from "./useEditorSource";

export function EditorPlaceholder({ state }: { state: UnreadySourceState }): ReactElement {
  const { t } = useTranslation("mySongs", { keyPrefix: "editor.notFound" });
  const navigation = useNavigation();

  switch (state.status) {
    case "loading":
      return <SkeletonForm />;
    case "failed":
      return <SongbookError onRetry={state.retry} />;
    case "notFound":
      return (
        <EmptyState icon={SearchX} title={t("title")} message={t("message")}>
          <Button
            label={t("action")}
            onPress={() => navigation.dispatch(StackActions.popTo("Home", { screen: "MySongs" }))}
          />
        </EmptyState>
      );
  }
}
