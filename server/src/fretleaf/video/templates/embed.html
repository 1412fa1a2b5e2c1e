<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Video</title>
    <style nonce="{{ nonce }}">
      html {
        background: black;
      }

      #player {
        position: fixed;
        inset: 0;
        width: 100%;
        height: 100%;
        border: 0;
      }
    </style>
  </head>
  <body data-video-id="{{ video_id }}">
    <div id="player"></div>
    <script nonce="{{ nonce }}">
      // The player raises no event when its frame fails to load.
      const READY_TIMEOUT_MS = 15000;
      const readyTimer = setTimeout(() => postStatus("error"), READY_TIMEOUT_MS);

      function postStatus(status) {
        clearTimeout(readyTimer);
        window.ReactNativeWebView?.postMessage(status);
      }

      function handleLoadError(event) {
        if (event.target instanceof HTMLScriptElement) {
          postStatus("error");
        }
      }

      // A script's load error does not bubble.
      window.addEventListener("error", handleLoadError, { capture: true });

      window.onYouTubeIframeAPIReady = () =>
        new YT.Player("player", {
          videoId: document.body.dataset.videoId,
          playerVars: { playsinline: 1, rel: 0, origin: window.location.origin },
          events: {
            onReady: () => postStatus("ready"),
            onError: () => postStatus("error"),
          },
        });
    </script>
    <script nonce="{{ nonce }}" src="https://www.youtube.com/iframe_api" async></script>
  </body>
</html>
