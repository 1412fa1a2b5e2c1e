import { act, render, screen, userEvent } from "@testing-library/react-native";

import { App } from "@/App";

import { createFakeServices } from "./fakeServices";

/** Starts the whole app. To restart it, unmount it and pass the same `services` again. */
export async function renderApp(services = createFakeServices()) {
  render(<App services={services} />);
  await screen.findByRole("heading", { name: "Fretleaf" });
  return services;
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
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
