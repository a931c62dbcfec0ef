import { MarketApiError } from "@lotwise/core";
import { createFakeApi, DELAY_MS } from "@lotwise/dev/fakeApi";
import { addNetworkStateListener } from "expo-network";
import { act, screen } from "expo-router/testing-library";
import { AppState, RefreshControl } from "react-native";
import { nativeFileStore } from "@/services/fileStore";
import { createHttpApi } from "@/services/httpApi";
import {
  advanceTime,
  createFailingApi,
  flushUpdates,
  launchApp,
  listRowCodes,
  openRoute,
  overrideMeta,
  pressButton,
  relaunchApp,
  returnToForeground,
} from "./support/launchApp";
import { stubFetch } from "./support/stubFetch";

const BANNER = "Offline — data as of 2026/12/09";
const BACKTEST_URL = `/backtest?definition=${encodeURIComponent('{"logic":"AND","conditions":[{"type":"ALL_THREE"}]}')}`;

async function emitNetworkState(state) {
  act(() => addNetworkStateListener.mock.lastCall[0](state));
  await flushUpdates();
}

/** The real HTTP client, over a connection that delivers each snapshot in 20 chunks, one every `chunkDelayMs`. */
function createStreamingApi(fakeApi, chunkDelayMs) {
  stubFetch(async ({ pathname, searchParams }) => {
    if (pathname === "/v1/meta") return { text: JSON.stringify(await fakeApi.getMeta()) };
    const text = await fakeApi.getSnapshotJson({ date: searchParams.get("date") ?? undefined });
    return { text, chunkSize: Math.ceil(Buffer.byteLength(text) / 20), chunkDelayMs };
  });
  const { getMeta, getSnapshotJson } = createHttpApi("https://api.invalid");
  return { ...fakeApi, getMeta, getSnapshotJson };
}

describe.each(["network-error", "http-500"])("on %s", (failureMode) => {
  test("a relaunch shows the cached rankings with the offline banner", async () => {
    await launchApp();

    await relaunchApp("/", createFailingApi(failureMode));

    expect(listRowCodes()[0]).toBe("009805");
    expect(screen.getByText(BANNER)).toBeVisible();
  });

  test("a first launch shows an error whose Retry recovers", async () => {
    const api = await launchApp("/", createFailingApi(failureMode));
    api.setFailureMode("none");

    await pressButton("Retry");

    expect(listRowCodes()[0]).toBe("009805");
  });
});

test("a truncated snapshot file shows an error offline, not part of the ranking", async () => {
  await launchApp();
  const { readText } = nativeFileStore;
  jest.spyOn(nativeFileStore, "readText").mockImplementationOnce(async (name) => (await readText(name)).slice(0, -100));

  await relaunchApp("/", createFailingApi());

  expect(listRowCodes()).toEqual([]);
  expect(screen.getByText("Could not load the data.")).toBeVisible();
});

describe("on a slow connection", () => {
  test("a first launch shows a skeleton until the rows arrive", async () => {
    await launchApp("/", createFailingApi("delay"));
    expect(screen.getByRole("progressbar")).toBeVisible();

    await flushUpdates(DELAY_MS);

    expect(listRowCodes()[0]).toBe("009805");
  });

  test("a relaunch shows rows without waiting", async () => {
    await launchApp();

    await relaunchApp("/", createFailingApi("delay"));

    expect(listRowCodes()[0]).toBe("009805");
  });

  test("a snapshot that takes a minute arrives and opens offline", async () => {
    await launchApp("/", createStreamingApi(createFakeApi(), 3000));
    await advanceTime(61_000);

    await relaunchApp("/", createFailingApi());

    expect(listRowCodes()[0]).toBe("009805");
  });

  test("a download without progress shows the offline banner after 10 seconds", async () => {
    await launchApp("/", createStreamingApi(createFakeApi(), Infinity));

    await advanceTime(10_000);

    expect(screen.getByText(BANNER)).toBeVisible();
  });
});

test.each([
  ["reconnecting", () => addNetworkStateListener.mock.lastCall[0]({ isConnected: true })],
  ["returning to the foreground", () => AppState.addEventListener.mock.lastCall[1]("active")],
  ["pull-to-refresh", () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh()],
  ["waiting 30 seconds", () => jest.advanceTimersByTime(30_000)],
])("%s syncs and removes the banner", async (_name, triggerSync) => {
  await launchApp();
  const api = await relaunchApp("/", createFailingApi());
  api.setFailureMode("none");

  act(triggerSync);
  await flushUpdates();

  expect(screen.queryByText(BANNER)).toBeNull();
});

test("repeated events of an unchanged network cause one retry", async () => {
  const api = await launchApp("/", createFailingApi("http-500"));
  jest.spyOn(api, "getMeta");

  for (let count = 0; count < 5; count += 1) await emitNetworkState({ type: "CELLULAR", isConnected: true });

  expect(api.getMeta).toHaveBeenCalledTimes(1);
});

test("reconnecting during a sync that then times out leaves no banner", async () => {
  const api = await launchApp();
  jest.spyOn(api, "getMeta").mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve, 10_000));
    throw new MarketApiError("TIMEOUT", "No progress");
  });
  await returnToForeground();

  await emitNetworkState({ isConnected: true });
  await advanceTime(10_000);

  expect(screen.queryByText(BANNER)).toBeNull();
});

test("a stock request that succeeds removes the banner of one that failed", async () => {
  const api = await launchApp();
  api.setFailureMode("network-error");
  await openRoute("/stock/2330");
  expect(screen.getByText(BANNER)).toBeVisible();
  api.setFailureMode("none");

  await openRoute("/stock/2317");

  expect(screen.queryByText(BANNER)).toBeNull();
});

test("a sync with nothing new does not request a backtest again", async () => {
  const api = await launchApp();
  jest.spyOn(api, "runBacktest");
  await openRoute(BACKTEST_URL);

  await returnToForeground();

  expect(api.runBacktest).toHaveBeenCalledTimes(1);
});

test("a sync repeats a backtest that failed", async () => {
  const api = await launchApp();
  api.setFailureMode("network-error");
  await openRoute(BACKTEST_URL);
  expect(screen.getByText(/^The server cannot be reached/)).toBeVisible();
  api.setFailureMode("none");

  await returnToForeground();

  expect(screen.queryByText(/^The server cannot be reached/)).toBeNull();
});

test("a server that has not published has its own message", async () => {
  const getRankings = () => Promise.reject(new MarketApiError("NOT_PUBLISHED", "status 503"));

  await launchApp("/", { ...overrideMeta(createFakeApi(), { publicationId: null, lastDataDate: null }), getRankings });

  expect(screen.getByText("No data has been published yet.")).toBeVisible();
});

test("a data date before the expected one shows the stale banner", async () => {
  await launchApp("/", overrideMeta(createFakeApi(), { expectedDataDate: "2026-12-10" }));

  expect(screen.getByText("2026/12/10 is not published yet, or the market was closed.")).toBeVisible();
});

describe("a newer server", () => {
  test("syncs although it has an unknown field and report kind", async () => {
    const report = { name: "NEW", kind: "warrants", market: null, status: "OK", dataDate: null, message: null };
    const missingReports = [{ kind: "warrants", market: "OTC", status: "MISSING", dates: ["2026-12-09"] }];
    const api = overrideMeta(createFakeApi(), { newField: 1, missingReports, pipeline: { reports: [report] } });

    await launchApp("/settings", createStreamingApi(api, 0));

    expect(screen.getByText("Up to date")).toBeVisible();
  });

  test("with another schemaVersion answers the lists, and the app offers an update", async () => {
    const api = overrideMeta({ ...createFakeApi(), getSnapshotJson: jest.fn() }, { schemaVersion: 99 });

    await launchApp("/", api);

    expect(api.getSnapshotJson).not.toHaveBeenCalled();
    expect(listRowCodes()[0]).toBe("009805");
    expect(screen.getByText(/^An app update is available/)).toBeVisible();
  });
});
