import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { WebView, type WebViewMessageEvent, type WebViewNavigation } from "react-native-webview";

import type { VideoViewProps } from "@/services/types";

/** The WebView opens an unlisted origin in the browser, so all are listed and refused below. */
const ALL_ORIGINS = ["*"];

export function VideoView({ embedUrl, onReady, onError }: VideoViewProps): ReactElement {
  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    if (nativeEvent.data === "ready") {
      onReady();
    } else if (nativeEvent.data === "error") {
      onError();
    }
  }

  function handleNavigation({ url }: WebViewNavigation): void {
    // Android allows a navigation when JavaScript takes more than 250 ms to refuse it.
    if (url !== embedUrl) {
      onError();
    }
  }

  return (
    <WebView
      source={{ uri: embedUrl }}
      originWhitelist={ALL_ORIGINS}
      // Only iOS reports the player's own frame here.
      onShouldStartLoadWithRequest={(request) =>
        request.url === embedUrl || request.isTopFrame === false
      }
      // Without a handler, a link that asks for a new window leaves the page.
      onOpenWindow={() => {}}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      style={styles.webView}
      onLoadStart={(event) => handleNavigation(event.nativeEvent)}
      onMessage={handleMessage}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}

const styles = StyleSheet.create({
  // The default is white, which would flash before the page loads.
  webView: { backgroundColor: "transparent" },
});
