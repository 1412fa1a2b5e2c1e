import VideoOff from "lucide-react-native/icons/video-off";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, Screen, TitleBar } from "@/components/ui";
import type { ScreenProps } from "@/navigation/routes";

import { VideoPlayer } from "./VideoPlayer";

export function VideoScreen({ navigation, route }: ScreenProps<"Video">): ReactElement {
  const { t } = useTranslation(["sheet", "common"]);
  const { videoId, songTitle } = route.params;
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <Screen>
      <TitleBar title={songTitle} onDismiss={navigation.goBack} />
      {hasFailed ? (
        <EmptyState
          icon={VideoOff}
          title={t("video.unavailable")}
          message={t("video.unavailableMessage")}
        >
          <Button label={t("common:tryAgain")} onPress={() => setHasFailed(false)} />
          <Button variant="plain" label={t("video.backToSheet")} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <VideoPlayer videoId={videoId} onError={() => setHasFailed(true)} />
      )}
    </Screen>
  );
}
