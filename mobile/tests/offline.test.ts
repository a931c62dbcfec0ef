import { MarketApiError } from "@lotwise/core";
import { createFakeApi, DELAY_MS } from "@lotwise/dev/fakeApi";
import { addNetworkStateListener } from "expo-network";
import { act, screen } from "expo-router/testing-library";
import { AppState, RefreshControl } from "react-native";
import { createFailingApi, flushUpdates, launchApp, listRowCodes, pressButton, relaunchApp } from "./support/launchApp";

const BANNER = "Offline — data as of 2026/12/09";

function createApiWithMeta(fields) {
  const api = createFakeApi();
  return { ...api, getMeta: async () => ({ ...(await api.getMeta()), ...fields }) };
}

async function returnToForeground() {
  act(() => AppState.addEventListener.mock.lastCall[1]("active"));
  await flushUpdates();
}

async function openBacktest() {
  await pressButton(/^Run/);
  await pressButton("Backtest");
}

describe.each(["network-error", "http-500"])("on %s", (failureMode) => {
  test("acceptance 12: a relaunch shows the cached rankings with the offline banner", async () => {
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
});

test.each([
  ["reconnecting", () => addNetworkStateListener.mock.lastCall[0]({ isConnected: true })],
  ["returning to the foreground", () => AppState.addEventListener.mock.lastCall[1]("active")],
  ["pull-to-refresh", () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh()],
])("%s syncs and removes the banner", async (_name, triggerSync) => {
  await launchApp();
  const api = await relaunchApp("/", createFailingApi());
  api.setFailureMode("none");

  act(triggerSync);
  await flushUpdates();

  expect(screen.queryByText(BANNER)).toBeNull();
});

test("a sync with nothing new does not request a backtest again", async () => {
  const api = await launchApp("/screener");
  await openBacktest();
  jest.spyOn(api, "runBacktest");

  await returnToForeground();

  expect(api.runBacktest).not.toHaveBeenCalled();
});

test("a sync repeats a backtest that failed", async () => {
  const api = await launchApp("/screener");
  api.setFailureMode("network-error");
  await openBacktest();
  api.setFailureMode("none");

  await returnToForeground();

  expect(screen.getByText("Held 5 trading days")).toBeVisible();
});

test("a sync adds the chart to a stock that was opened offline", async () => {
  await launchApp();
  const api = await relaunchApp("/stock/2330", createFailingApi());
  api.setFailureMode("none");

  await returnToForeground();

  expect(screen.getAllByTestId("candle")).toHaveLength(30);
});

test("a visited stock keeps its chart offline", async () => {
  await launchApp("/stock/2330");

  await relaunchApp("/stock/2330", createFailingApi());

  expect(screen.getAllByTestId("candle")).toHaveLength(30);
});

test("a chart stays on screen while a new publication's detail loads", async () => {
  const api = await launchApp("/stock/2330");
  const [meta, snapshot] = [await api.getMeta(), await api.getSnapshot()];
  api.getMeta = async () => ({ ...meta, publicationId: "next" });
  api.getSnapshot = async () => ({ ...snapshot, publicationId: "next" });
  api.setFailureMode("delay");

  await returnToForeground();

  expect(screen.getAllByTestId("candle")).toHaveLength(30);
});

test("an unvisited stock shows the snapshot's figures offline", async () => {
  await launchApp();

  await relaunchApp("/stock/2330", createFailingApi());

  expect(screen.getByTestId("score")).toHaveTextContent(/^\d+$/);
});

test("a server that has not published has its own message", async () => {
  const getRankings = () => Promise.reject(new MarketApiError("NOT_PUBLISHED", "status 503"));

  await launchApp("/", { ...createApiWithMeta({ publicationId: null, lastDataDate: null }), getRankings });

  expect(screen.getByText("No data has been published yet.")).toBeVisible();
});

test("a data date before the expected one is called out", async () => {
  await launchApp("/", createApiWithMeta({ expectedDataDate: "2026-12-10" }));

  expect(screen.getByText("2026/12/10 is not published yet, or the market was closed.")).toBeVisible();
});

test("lists come from a server with another schemaVersion over HTTP", async () => {
  const api = await launchApp("/", { ...createApiWithMeta({ schemaVersion: 99 }), getSnapshot: jest.fn() });

  expect(api.getSnapshot).not.toHaveBeenCalled();
  expect(listRowCodes()[0]).toBe("009805");
});

test("a render error shows the error screen", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();

  await launchApp("/stock/2330", { ...createFakeApi(), getStockDetail: async () => ({}) });

  expect(screen.getByText("Something went wrong.")).toBeVisible();
  consoleError.mockRestore();
});

test("Data Status names a failed report in an investor's words", async () => {
  const report = { name: "TWT72U", kind: "borrowings", market: null, status: "ERROR", dataDate: null, message: null };

  await launchApp(
    "/settings",
    createApiWithMeta({ pipeline: { status: "DEGRADED", lastRunAt: null, nextRunAt: null, reports: [report] } }),
  );

  expect(screen.getByText(/Could not read: borrowing balances/)).toBeVisible();
});
