import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

import { advanceTime } from "./actions";

/** Long enough for the writes and requests that a listener starts. */
const LISTENER_DURATION_MS = 50;

// The mock keeps its calls, which would otherwise hold the listeners of earlier tests.
beforeEach(() => AppState.addEventListener.mockClear());

export async function changeAppState(status: string) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(status)));
  await advanceTime(LISTENER_DURATION_MS);
}
