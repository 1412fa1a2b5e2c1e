// Replaces the libraries that need a native view or a layout pass, which Jest does not have.
import "react-native-gesture-handler/jestSetup";

jest.mock("@gorhom/bottom-sheet", () => require("./fakeBottomSheet"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// jest-expo's mock of the native module lacks the Android function.
jest.mock("expo-haptics");

// A signed-in app would otherwise open a real socket.
jest.mock("socket.io-client", () => ({ io: () => ({ on() {}, disconnect() {} }) }));

// Loads the decoder as on a phone. Seeing Node's Buffer, it would take Expo's TextDecoder for Node's.
jest.mock("@exodus/bytes/encoding.js", () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const decoder = jest.requireActual("@exodus/bytes/encoding.js");
  globalThis.Buffer = nodeBuffer;
  return decoder;
});

// The working half of @shopify/flash-list/jestSetup, whose other half names a missing export.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

require("react-native-reanimated").setUpTests();

// SQLite's WebAssembly compiles in real time, which fake timers do not wait for.
beforeAll(() => require("sql.js")());

// Not enabled globally, because React's scheduler must capture the real timers on import.
beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] }));

// The tests run the whole app and wait for its results, so React also renders outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// A test fails if it logs a warning or an error.
beforeEach(() => {
  jest.spyOn(console, "warn").mockClear();
  jest.spyOn(console, "error").mockClear();
});

afterEach(() => {
  const [firstCall] = [...console.warn.mock.calls, ...console.error.mock.calls];
  if (firstCall) {
    throw new Error(`Unexpected console output: ${firstCall[0]}`);
  }
});
