// The development entry. The EXPO_PUBLIC_DEV_ variables come from server/startDevelopment.ts.
import { registerApp } from "@/registerApp";
import { nativeDevice } from "@/services/device";
import { nativeFileStore } from "@/services/fileStore";
import { createHttpApi } from "@/services/httpApi";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { browserDevice } from "./browserDevice";
import { browserFileStore } from "./browserFileStore";
import {
  keepLayoutOfCoveredScreens,
  preventScrollAfterLongPress,
  remeasureWatchlistOnTouch,
} from "./browserWorkarounds";
import { createFakeApi } from "./fakeApi";
import { FailureModeSwitch, SampleDataLabel } from "./overlays";
import { createSplitRoutes } from "./splitRoutes";

const routes = createSplitRoutes();
const isBrowser = Platform.OS === "web";
const device = isBrowser ? browserDevice : nativeDevice;
const fileStore = isBrowser ? browserFileStore : nativeFileStore;
if (isBrowser) {
  preventScrollAfterLongPress();
  keepLayoutOfCoveredScreens();
  remeasureWatchlistOnTouch();
}

/** The API runs on the machine that serves the bundle, so a phone on the same network reaches it too. */
function getApiUrl(): string {
  const hostname = Constants.expoConfig?.hostUri?.split(":")[0] ?? window.location.hostname;
  return `http://${hostname}:${String(process.env.EXPO_PUBLIC_DEV_API_PORT ?? 3000)}`;
}

if (process.env.EXPO_PUBLIC_DEV_MODE === "fake") {
  const api = createFakeApi();
  registerApp(routes, { api, device, fileStore }, <FailureModeSwitch api={api} />);
} else {
  const isLive = process.env.EXPO_PUBLIC_DEV_MODE === "live";
  const label = <SampleDataLabel expectedDayCount={Number(process.env.EXPO_PUBLIC_DEV_HISTORY_DAYS ?? 0)} />;
  registerApp(routes, { api: createHttpApi(getApiUrl()), device, fileStore }, !isLive && label);
}
