import type { ReactElement } from "react";
import { WebView, type WebViewMessageEvent } from "react-native-webview";

import type { VideoViewProps } from "@/services/types";

/** The WebView opens an unlisted origin in the browser, so all are listed and then refused below. */
const ALL_ORIGINS = ["*"];

export function VideoView({ embedUrl, onReady, onError }: VideoViewProps): ReactElement {
  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    if (nativeEvent.data === "ready") {
      onReady();
    } else if (nativeEvent.data === "error") {
      onError();
    }
  }

  return (
    <WebView
      source={{ uri: embedUrl }}
      originWhitelist={ALL_ORIGINS}
      // Only iOS reports the player's own frame here; Android leaves `isTopFrame` undefined.
      onShouldStartLoadWithRequest={(request) =>
        request.url === embedUrl || request.isTopFrame === false
      }
      // Without a handler, a link that asks for a new window leaves the page.
      onOpenWindow={() => {}}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onMessage={handleMessage}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
