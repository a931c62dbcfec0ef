// Stand-ins for the native modules.
import { Paths } from "expo-file-system";
import { androidStorage } from "./androidStorage";

jest.mock("@react-native-async-storage/async-storage", () => jest.requireActual("./androidStorage").androidStorage);
// expo-router/testing-library replaces Reanimated with its mock, which lacks exports.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock("@expo/ui/community/bottom-sheet", () => jest.requireActual("./bottomSheet"));
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));
jest.mock("expo-localization", () => ({ useLocales: () => [{ languageCode: "en" }] }));
jest.mock("expo-clipboard", () => ({
  getStringAsync: jest.fn(async () => ""),
  setStringAsync: jest.fn(async () => true),
}));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  // Tall enough for every stock of the fixture.
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 3000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 3000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

beforeEach(() => {
  jest.clearAllMocks();
  androidStorage.reset();
  for (const entry of Paths.cache.list()) entry.delete();
});
