import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { advanceTime, pressButton } from "@testing/actions";
import { changeAppState } from "@testing/appState";
import { renderApp, renderSheet } from "@testing/renderApp";
import { configureReanimatedLogger, ReanimatedLogLevel } from "react-native-reanimated";

const LOUD_SAMPLES = new Float32Array(64).fill(0.1);

// Reanimated warns on every frame that Jest has no scroll view to move.
beforeAll(() => configureReanimatedLogger({ level: ReanimatedLogLevel.error }));

async function startListening() {
  const services = await renderSheet({}, { autoStop: true, silenceSeconds: 3 });
  await pressButton("Start autoscroll");
  await screen.findByText("Listening");
  return services;
}

test("without auto-stop, autoscroll leaves the microphone closed", async () => {
  const { microphone } = await renderSheet();

  await pressButton("Start autoscroll");

  expect(screen.getByRole("button", { name: "Pause autoscroll" })).toBeOnTheScreen();
  expect(microphone.onSamples).toBeNull();
});

test("silence for the configured time pauses autoscroll", async () => {
  await startListening();

  await advanceTime(3000);

  expect(screen.getByText("Paused until you play")).toBeOnTheScreen();
});

test("a sound restarts the silence timeout", async () => {
  const { microphone } = await startListening();

  await advanceTime(2500);
  act(() => microphone.onSamples(LOUD_SAMPLES));
  await advanceTime(2900);

  expect(screen.getByText("Listening")).toBeOnTheScreen();
});

test.each([
  ["pause", () => pressButton("Pause autoscroll")],
  ["a drag", () => fireEvent(screen.getByText("Pull the ropes in"), "scrollBeginDrag")],
  ["a tap", () => fireEvent(screen.getByText("Pull the ropes in"), "responderRelease")],
  ["a chord diagram", () => userEvent.press(screen.getByLabelText("Em7"))],
  ["another screen", () => pressButton("Notes")],
  ["leaving the sheet", () => pressButton("Back")],
])("%s closes the microphone", async (_name, interrupt) => {
  const { microphone } = await startListening();

  await interrupt();
  await advanceTime(100);

  expect(microphone.onSamples).toBeNull();
});

test("autoscroll continues after a chord diagram closes", async () => {
  await startListening();
  await userEvent.press(screen.getByLabelText("Em7"));

  await pressButton("Close");

  expect(screen.getByRole("button", { name: "Pause autoscroll" })).toBeOnTheScreen();
});

test("autoscroll stops in the background", async () => {
  await startListening();

  await changeAppState("background");

  expect(screen.getByRole("button", { name: "Start autoscroll" })).toBeOnTheScreen();
});

test("a revoked permission is explained, and autoscroll runs without auto-stop", async () => {
  const { microphone } = await renderSheet({}, { autoStop: true, silenceSeconds: 3 });
  microphone.requestPermission.mockResolvedValue(false);

  await pressButton("Start autoscroll");
  await advanceTime(4000);

  expect(screen.getByText(/needs the microphone/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Pause autoscroll" })).toBeOnTheScreen();
});

test("a microphone that fails to open is reported, and does not count as silence", async () => {
  const { microphone } = await renderSheet({}, { autoStop: true, silenceSeconds: 3 });
  microphone.openStream = () => Promise.reject(new Error("The microphone is in use"));

  await pressButton("Start autoscroll");
  await advanceTime(4000);

  expect(screen.getByText(/^Couldn’t use the microphone/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Pause autoscroll" })).toBeOnTheScreen();
});

test("a denied permission turns the switch off and offers the system settings", async () => {
  const { microphone } = await renderApp();
  microphone.requestPermission.mockResolvedValue(false);
  await pressButton("Settings");

  fireEvent(screen.getByLabelText("Stop when I stop playing"), "valueChange", true);
  await pressButton("Open Settings");

  expect(screen.queryByText("After silence of")).toBeNull();
  expect(microphone.openSystemSettings).toHaveBeenCalledTimes(1);
});
