import { act, fireEvent, fireEventAsync, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

export async function selectOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("radio", { name }));
}

export async function selectSegment(label: string) {
  if (Platform.OS === "android") {
    return pressButton(label);
  }
  // On iOS the segments are native views, which a role query cannot reach.
  const control = screen.root.find(
    ({ type, props }) => typeof type === "string" && props.values?.includes(label),
  );
  const selectedSegmentIndex = control.props.values.indexOf(label);
  await fireEventAsync(control, "change", { nativeEvent: { selectedSegmentIndex } });
}

export async function typeText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Runs a screen reader's action on the control that has `label`. */
export async function runAccessibilityAction(label: string | RegExp, actionName: string) {
  const control = await screen.findByLabelText(label);
  fireEvent(control, "accessibilityAction", { nativeEvent: { actionName } });
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByRole("tab", { name }));
}

export async function searchSongs(query: string) {
  await userEvent.paste(screen.getByLabelText("Search songs"), query);
}

/** Searches for `title` from the Search tab and opens its sheet. */
export async function openSong(title: string) {
  await searchSongs(title);
  await pressButton(new RegExp(`^${title},`));
  await screen.findByRole("heading", { name: title });
}

/** Starts on My Songs and ends on the song's sheet. */
export async function createSong(title: string, body = "[C]Row") {
  await pressButton("New song");
  await typeText("Title", title);
  await typeText("Words and chords", body);
  await pressButton("Save");
  await screen.findByRole("heading", { name: title });
}
