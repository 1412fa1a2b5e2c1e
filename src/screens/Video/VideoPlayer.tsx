import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useContentPadding, usePageWidth } from "@/components/ui";
import { useServices } from "@/hooks/useServices";
import { COLORS, createStylesHook, PAGE_MARGIN, RADII } from "@/themes";

const ASPECT_RATIO = 16 / 9;
/** In points. The embedded player requires this much room for its controls. */
const MIN_PLAYER_HEIGHT = 200;

/** Normalized, because the video view compares it with the URLs that the WebView reports. */
function buildEmbedUrl(apiUrl: string, videoId: string): string {
  const baseUrl = apiUrl.endsWith("/") ? apiUrl : `${apiUrl}/`;
  return new URL(`embed/${encodeURIComponent(videoId)}`, baseUrl).href;
}

interface VideoPlayerProps {
  videoId: string;
  onError: () => void;
}

export function VideoPlayer({ videoId, onError }: VideoPlayerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const { apiUrl, VideoView } = useServices();
  const [isReady, setIsReady] = useState(false);
  const width = usePageWidth() - 2 * PAGE_MARGIN;
  const maxHeight = Math.max(width / ASPECT_RATIO, MIN_PLAYER_HEIGHT);

  return (
    <View style={[styles.content, contentPadding]}>
      <View style={[styles.player, { maxHeight }]}>
        <VideoView
          embedUrl={buildEmbedUrl(apiUrl, videoId)}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
        {!isReady && (
          <ActivityIndicator
            accessibilityLabel={t("loading")}
            color={COLORS.dark.labelPrimary}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flex: 1, justifyContent: "center" },
  player: {
    flex: 1,
    overflow: "hidden",
    borderRadius: RADII.md,
    backgroundColor: colors.videoBackground,
  },
}));
