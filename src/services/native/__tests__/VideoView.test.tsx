import { fireEvent, render, screen } from "@testing-library/react-native";

import { VideoView } from "../VideoView";

jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

const EMBED_URL = "https://api.example.com/embed/abc";
const PLAYER_URL = "https://player.example.com/abc";

function renderVideoView(onError: () => void = jest.fn()): void {
  render(<VideoView embedUrl={EMBED_URL} onReady={jest.fn()} onError={onError} />);
}

test.each([
  ["loads the embed page", { url: EMBED_URL, isTopFrame: true }, true],
  ["loads the player's frame", { url: PLAYER_URL, isTopFrame: false }, true],
  ["refuses another page", { url: PLAYER_URL, isTopFrame: true }, false],
  ["refuses another page when isTopFrame is absent, as on Android", { url: PLAYER_URL }, false],
])("%s", (_name, request, expected) => {
  renderVideoView();

  expect(screen.root.props.onShouldStartLoadWithRequest(request)).toBe(expected);
});

test("reports an error when another page starts loading", () => {
  const onError = jest.fn();
  renderVideoView(onError);

  fireEvent(screen.root, "loadStart", { nativeEvent: { url: PLAYER_URL } });

  expect(onError).toHaveBeenCalledTimes(1);
});
