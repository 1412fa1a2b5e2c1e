import { requestRecordingPermissionsAsync, setAudioModeAsync } from "expo-audio";

import { microphone } from "../microphone";

const mockStream = {
  addListener: () => ({ remove: jest.fn() }),
  start: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
};

jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));
jest.mock("expo-audio", () => ({
  AudioModule: { AudioStream: jest.fn(() => mockStream) },
  getRecordingPermissionsAsync: () => Promise.resolve({ granted: true }),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

test("does not request a permission that is already granted", async () => {
  await microphone.requestPermission();

  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test("releases a stream that fails to start", async () => {
  mockStream.start.mockRejectedValueOnce(new Error("The microphone is in use"));

  await expect(microphone.openStream(jest.fn())).rejects.toThrow("The microphone is in use");

  expect(mockStream.release).toHaveBeenCalledTimes(1);
});

test("resets the iOS audio session when the stream closes", async () => {
  const closeStream = await microphone.openStream(jest.fn());

  closeStream();

  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: false });
});
