import { act, screen } from "@testing-library/react-native";
import { pressButton } from "@testing/actions";
import { renderSheet } from "@testing/renderApp";

async function openVideo() {
  const { VideoView } = await renderSheet({ videoId: "aB3_dE-6gH9" });
  await pressButton("Video");
  return VideoView.mock.lastCall[0];
}

test("a song without a video has no video button", async () => {
  await renderSheet({ videoId: null });

  expect(screen.queryByRole("button", { name: "Video" })).toBeNull();
});

test("the player loads the server's embed page", async () => {
  const { embedUrl } = await openVideo();

  expect(embedUrl).toBe("https://api.example.com/embed/aB3_dE-6gH9");
});

test("a ready player removes the loading indicator", async () => {
  const { onReady } = await openVideo();
  const indicator = screen.getByLabelText("Loading");

  act(onReady);

  expect(indicator).not.toBeOnTheScreen();
});

test("a player error shows that the video is not available", async () => {
  const { onError } = await openVideo();

  act(onError);

  expect(screen.getByText("Video not available")).toBeOnTheScreen();
});
