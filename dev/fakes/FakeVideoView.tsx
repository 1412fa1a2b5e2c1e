import { useEffect, useEffectEvent, useState, type ReactElement } from "react";

import type { VideoViewProps } from "@/services/types";

const BRIDGE_SCRIPT =
  "<script>ReactNativeWebView = { postMessage: (data) => parent.postMessage(data) }</script>";

/** Runs the server's embed page in a frame, with the message bridge that a WebView gives it. */
export function FakeVideoView({ embedUrl, onReady, onError }: VideoViewProps): ReactElement {
  const [html, setHtml] = useState("");
  const reportError = useEffectEvent(onError);
  const handleMessage = useEffectEvent(({ data }: MessageEvent) => {
    if (data === "ready") {
      onReady();
    } else if (data === "error") {
      onError();
    }
  });

  useEffect(() => {
    const subscription = new AbortController();
    window.addEventListener("message", (event) => handleMessage(event), {
      signal: subscription.signal,
    });
    fetch(embedUrl)
      .then((response) => (response.ok ? response.text() : Promise.reject(response)))
      .then(setHtml, () => reportError());
    return () => subscription.abort();
  }, [embedUrl]);

  return (
    <iframe
      title="Video"
      allow="autoplay; fullscreen"
      srcDoc={BRIDGE_SCRIPT + html}
      // A frame is transparent only while its color scheme equals its document's.
      style={{ flex: 1, border: 0, colorScheme: "light" }}
    />
  );
}
