import { createFakeApi } from "@lotwise/dev/fakeApi";
import { router } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AppState } from "react-native";
import { ServicesContext } from "@/contexts/services-context";
import { createAppServices } from "@/services/appServices";
import { nativeDevice } from "@/services/device";
import { nativeFileStore } from "@/services/fileStore";
import { androidStorage } from "./androidStorage";

export const WATCHLIST_KEY = "user/watchlist/v1";

/** Lets storage reads, queries and the renders between them finish. `renderRouter` installs fake timers. */
export async function flushUpdates(durationMs = 20) {
  for (let round = 0; round < 4; round += 1) await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

/** Renders the real routes with new services, as after a launch. Storage persists within a test. */
export async function launchApp(initialUrl = "/", api = createFakeApi()) {
  const services = createAppServices({ api, device: nativeDevice, fileStore: nativeFileStore });
  renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushUpdates();
  return api;
}

export function createFailingApi(failureMode = "network-error") {
  const api = createFakeApi();
  api.setFailureMode(failureMode);
  return api;
}

/** `fields` replace those of the fake's `/v1/meta`. */
export function overrideMeta(api, fields) {
  const { getMeta } = api;
  api.getMeta = async () => {
    const meta = await getMeta();
    return { ...meta, ...fields, pipeline: { ...meta.pipeline, ...fields.pipeline } };
  };
  return api;
}

export async function relaunchApp(initialUrl = "/", api = createFakeApi()) {
  screen.unmount();
  return launchApp(initialUrl, api);
}

export async function openRoute(url: string) {
  act(() => router.push(url));
  await flushUpdates();
}

export async function returnToForeground() {
  act(() => AppState.addEventListener.mock.lastCall[1]("active"));
  await flushUpdates();
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

export async function pressButton(name: string | RegExp) {
  await pressElement(screen.getByRole("button", { name }));
}

export async function selectOption(name: string) {
  await pressElement(screen.getByRole("radio", { name }));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export function getRow(code: string) {
  return screen.getByTestId(`stock-row-${code}`);
}

export function listRowCodes() {
  return screen
    .queryAllByTestId(/^stock-row-/)
    .sort((left, right) => getRowIndex(left) - getRowIndex(right))
    .map(({ props }) => props.testID.replace("stock-row-", ""));
}

/** FlashList recycles its cells, so their order in the tree is not the order on screen. */
function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

export function storeWatchlist(codes: string[]) {
  const items = codes.map((code) => ({ code, name: `Stored ${code}`, addedAt: "2026-12-01T00:00:00.000Z" }));
  androidStorage.entries.set(WATCHLIST_KEY, JSON.stringify(items));
}
