import * as fc from "fast-check";
import { format } from "node:util";
import { AppState, Linking } from "react-native";
import { setUpTests } from "react-native-reanimated";
import phone from "./fakes/phone";
import { loadSkia } from "./fakes/skia";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("./fakes/asyncStorage"),
);
jest.mock("@shopify/react-native-skia", () => require("./fakes/skia"));
jest.mock("expo-camera", () => require("./fakes/camera"));
jest.mock(
  "expo-document-picker",
  () => require("./fakes/system").documentPicker,
);
jest.mock("expo-file-system", () => require("./fakes/fileSystem"));
jest.mock(
  "expo-file-system/legacy",
  () => require("./fakes/fileSystem").legacy,
);
jest.mock("expo-font", () => ({
  loadAsync: async () => {},
  isLoaded: () => true,
}));
jest.mock("expo-haptics", () => require("./fakes/system").haptics);
jest.mock("expo-image", () => require("./fakes/images").expoImage);
jest.mock(
  "expo-image-manipulator",
  () => require("./fakes/images").manipulator,
);
jest.mock("expo-image-picker", () => require("./fakes/system").imagePicker);
jest.mock("expo-keep-awake", () => require("./fakes/system").keepAwake);
jest.mock("expo-location", () => require("./fakes/location"));
jest.mock("expo-media-library", () => require("./fakes/system").mediaLibrary);
jest.mock(
  "expo-screen-orientation",
  () => require("./fakes/system").screenOrientation,
);
jest.mock("expo-sensors", () => require("./fakes/system").sensors);
jest.mock("expo-sharing", () => require("./fakes/system").sharing);
jest.mock("expo-video", () => require("./fakes/images").video);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-view-shot", () => require("./fakes/images").viewShot);
jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets"),
  ...require("./fakes/worklets").backgroundRuntimes,
}));

setUpTests();
fc.configureGlobal({ seed: 1924, numRuns: 300 });

Object.defineProperty(AppState, "currentState", { get: () => phone.appState });
AppState.addEventListener = (_, listener) => phone.listen("appState", listener);

beforeAll(loadSkia);
beforeEach(() => {
  phone.reset();
  Linking.openSettings = jest.fn(async () => {});
});

// Noted and not thrown, since React and the app's own handlers would catch a throw.
const consoleErrors = [];
console.error = (...parts) => consoleErrors.push(format(...parts));
const expectNoConsoleErrors = () => expect(consoleErrors.splice(0)).toEqual([]);
afterEach(expectNoConsoleErrors);
afterAll(expectNoConsoleErrors);
