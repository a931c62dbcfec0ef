import { MarketApiError } from "@lotwise/core";
import { createFakeApi } from "@lotwise/dev/fakeApi";
import { screen } from "expo-router/testing-library";
import {
  advanceTime,
  createFailingApi,
  launchApp,
  listRowCodes,
  openRoute,
  overrideMeta,
  pressButton,
  relaunchApp,
  selectOption,
} from "./support/launchApp";

const PREVIOUS_DAY = { dataDate: "2026-12-08" };
const LATEST_HEADER = "Wed 2026/12/09 · Final";
/** Of 2330. */
const [PREVIOUS_CLOSE, LATEST_CLOSE] = ["2,125", "2,160"];

describe("when the server publishes while the app is open", () => {
  test("opening a stock moves every screen to the new day", async () => {
    const api = await launchApp("/", createFakeApi(PREVIOUS_DAY));
    api.publish();

    await openRoute("/stock/2330");
    expect(screen.getAllByText(LATEST_CLOSE)[0]).toBeVisible();
    await pressButton("Back");

    expect(screen.getByText(LATEST_HEADER)).toBeVisible();
  });

  test("a stock stays on the old day while the new snapshot cannot be downloaded, also after a relaunch", async () => {
    const api = await launchApp("/", createFakeApi(PREVIOUS_DAY));
    api.publish();
    api.getSnapshotJson = () => Promise.reject(new MarketApiError("TIMEOUT", "No progress"));

    await openRoute("/stock/2330");
    expect(screen.queryByText(LATEST_CLOSE)).toBeNull();
    expect(screen.getByText(/^The server sent nothing for 10 seconds/)).toBeVisible();
    await relaunchApp("/stock/2330", createFailingApi());

    expect(screen.queryByText(LATEST_CLOSE)).toBeNull();
    expect(screen.getAllByText(PREVIOUS_CLOSE)[0]).toBeVisible();
  });

  test("the app syncs after nextRunAt, and again until that run has published", async () => {
    jest.useFakeTimers();
    const pipeline = { status: "OK", nextRunAt: new Date(Date.now() + 120_000).toISOString() };
    const api = await launchApp("/", overrideMeta(createFakeApi(PREVIOUS_DAY), { pipeline }));
    Object.assign(pipeline, { status: "RUNNING", nextRunAt: new Date(Date.now() + 3_600_000).toISOString() });
    await advanceTime(160_000);
    api.publish();

    await advanceTime(30_000);

    expect(screen.getByText(LATEST_HEADER)).toBeVisible();
    expect(listRowCodes()[0]).toBe("009805");
  });

  test("a list from the server moves the header to its day", async () => {
    const api = await launchApp("/", overrideMeta(createFakeApi(PREVIOUS_DAY), { schemaVersion: 99 }));
    api.publish();

    await openRoute("/dividends");

    expect(screen.getByText(LATEST_HEADER)).toBeVisible();
  });
});

test("the latest day's rows are not shown while a past day downloads", async () => {
  const api = await launchApp();
  api.setFailureMode("delay");

  await pressButton(/^Wed 2026/);
  await selectOption(/12\/01/);

  expect(screen.getByText("Tue 2026/12/01 · Earlier day")).toBeVisible();
  expect(listRowCodes()).toEqual([]);
});

test.each([
  [{ edition: "PRELIMINARY" }, "Preliminary"],
  [{ missingReports: [{ kind: "margins", status: "LATE" }] }, "More to come"],
  [{ missingReports: [{ kind: "shortSales", market: "LISTED", dates: ["2026-12-08"] }] }, "Incomplete"],
])("offline, the header of the publication %j says %s", async (options, expected) => {
  await launchApp("/", createFakeApi(options));

  await relaunchApp("/", createFailingApi());

  expect(screen.getByText(`Wed 2026/12/09 · ${expected}`)).toBeVisible();
});
