import { MarketApiError } from "@lotwise/core";
import { createFakeApi } from "@lotwise/dev/fakeApi";
import { File } from "expo-file-system";
import { screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { androidStorage } from "../support/androidStorage";
import { getRow, launchApp, listRowCodes, pressButton, pressElement, selectOption } from "../support/launchApp";

const STREAK = { type: "CONSEC_BUY", group: "FOREIGN", n: 3 };
const HIGH_SCORE = { type: "MIN_SCORE", score: 70 };
const NET_CAPITAL = { type: "METRIC", metric: "netCapitalPct", group: "FOREIGN", days: 5, min: 0.1 };
const LOSS = { type: "METRIC", metric: "returnPct", days: 5, max: -2 };
const REVENUE_GROWTH = { type: "METRIC", metric: "revenueGrowthPct", min: 0 };
const SHORT_RATIO = { type: "METRIC", metric: "shortMarginRatio", min: 6 };

async function launchWithScreen(conditions, { api = createFakeApi(), logic = "AND" } = {}) {
  const savedScreen = { logic, conditions, id: "id", name: "Mine", updatedAt: "2026-12-01T00:00:00.000Z" };
  androidStorage.entries.set("user/saved-screens/v1", JSON.stringify([savedScreen]));
  await launchApp("/screener", api);
}

async function openResults(conditions, options) {
  await launchWithScreen(conditions, options);
  await pressElement(screen.getByTestId("saved-screen"));
}

function createApiWithoutMargins(dates) {
  return createFakeApi({ missingReports: [{ kind: "margins", dates }] });
}

describe("results", () => {
  test("show the score and each condition's value", async () => {
    await openResults([STREAK, NET_CAPITAL, LOSS]);

    expect(getRow("1301")).toHaveTextContent(/Score 76.*\+0\.39%Buying 7d5-day return −2\.61%$/);
  });

  test("name the month of revenue growth", async () => {
    await openResults([REVENUE_GROWTH]);

    expect(screen.getByText(/\(2026\/10\)\sRevenue growth$/)).toBeVisible();
  });

  test("mark the conditions that a row meets under OR", async () => {
    await openResults([STREAK, LOSS], { logic: "OR" });

    expect(getRow("5274")).toHaveTextContent(/✕ Foreign Selling 3d✓ 5-day return −5\.49%$/);
  });

  test("start with the lowest value of a metric that has only a maximum", async () => {
    await openResults([LOSS]);

    expect(listRowCodes()).toEqual(["5274", "0050", "2454", "1301"]);
  });

  test("can be sorted by another key, in either direction", async () => {
    await openResults([STREAK, HIGH_SCORE]);

    await pressButton("Sort");
    await selectOption("Score");
    await pressButton("Sort");
    await selectOption("Low to high");

    expect(listRowCodes()).toEqual(["1303", "1301", "006208"]);
  });

  test.each([
    ["New 1", ["1301"]],
    ["Exited 2", ["3264", "8069"]],
  ])("can be narrowed to %s", async (view, expectedCodes) => {
    await openResults([LOSS]);

    await selectOption(view);

    expect(listRowCodes()).toEqual(expectedCodes);
  });

  test("can be added to the watchlist", async () => {
    await openResults([LOSS]);

    await pressButton(/^Add 信驊/);

    expect(screen.getByRole("button", { name: /^Remove 信驊/ })).toBeVisible();
  });

  test("are exported in the shown order, with each condition's value", async () => {
    await openResults([LOSS]);

    await pressButton("Export CSV");

    const lines = new File(shareAsync.mock.lastCall[0]).textSync().split("\r\n");
    const lastCells = lines.map((line) => line.split(",").at(-1));
    expect(lastCells).toEqual(["5-day return (%)", "-5.49", "-4.98", "-2.78", "-2.61"]);
  });

  test("give Stock Detail their order", async () => {
    await openResults([LOSS]);

    await pressElement(getRow("0050"));

    expect(screen.getByText(/2 \/ 4/)).toBeVisible();
  });

  test("advise looser conditions when complete data has no match", async () => {
    await openResults([{ ...SHORT_RATIO, min: 99 }]);

    expect(screen.getByText("Loosen or remove a condition.")).toBeVisible();
  });
});

describe("a report that is missing for two days", () => {
  const message = "Data is missing (margin trading), so the condition cannot be checked.";

  beforeEach(() => launchWithScreen([SHORT_RATIO], { api: createApiWithoutMargins(["2026-12-08", "2026-12-09"]) }));

  test("replaces a saved screen's counts", () => {
    expect(screen.getByTestId("saved-screen")).toHaveTextContent(`MineData missing${message}`);
  });

  test("is named in the builder and replaces the count on Run", async () => {
    await pressButton("Actions for Mine");
    await pressButton("Edit conditions");

    expect(screen.getByTestId("condition-card")).toHaveTextContent(message, { exact: false });
    expect(screen.getByRole("button", { name: "Run (Data missing)" })).toBeVisible();
  });

  test("is named in the results, without advice to loosen the conditions", async () => {
    await pressElement(screen.getByTestId("saved-screen"));

    expect(screen.getByText(`Short-to-margin ratio: ${message}`)).toBeVisible();
    expect(screen.getByText("This screen cannot be answered yet.")).toBeVisible();
    expect(screen.queryByText(/Loosen/)).toBeNull();
  });
});

describe("a late report", () => {
  beforeEach(() => openResults([SHORT_RATIO], { api: createApiWithoutMargins(["2026-12-09"]) }));

  test("gives its column the date of its values", () => {
    expect(screen.getByText(/\(12\/08\)\sShort-to-margin ratio$/)).toBeVisible();
  });

  test("leaves the entries of a screen that depends only on it unknown", async () => {
    await selectOption("New —");

    expect(screen.getByText("Entries and exits are unknown.")).toBeVisible();
  });
});

test("entries and exits are unknown without the previous day's snapshot", async () => {
  const api = createFakeApi();
  const { getSnapshotJson } = api;
  api.getSnapshotJson = (query) =>
    query.date === "2026-12-08" ? Promise.reject(new MarketApiError("NETWORK", "Offline")) : getSnapshotJson(query);

  await launchWithScreen([STREAK], { api });

  expect(screen.getByTestId("saved-screen")).toHaveTextContent("MineNew —Exited —7 stocks");
});

describe("the backtest", () => {
  test("gives no verdict on a history of 35 days", async () => {
    await openResults([STREAK]);
    await pressButton("Backtest");

    await selectOption("Hold 5d");

    expect(screen.getByTestId("verdict")).toHaveTextContent(/^Too little evidence to judge/);
  });

  test("names a condition's missing data", async () => {
    const api = createFakeApi({ missingReports: [{ kind: "revenues" }] });
    await openResults([REVENUE_GROWTH], { api });

    await pressButton("Backtest");

    expect(screen.getByText(/^Revenue growth: Data is missing \(monthly revenue\)/)).toBeVisible();
  });

  test("shows the interval, and groups the returns as before and after costs", async () => {
    const api = createFakeApi();
    const backtest = await api.runBacktest({ logic: "AND", conditions: [STREAK] });
    const returns = {
      meanReturnPct: 0.6,
      medianReturnPct: -1.2,
      marketReturnPct: 0.66,
      outperformPct: 42.4,
      costPct: 0.59,
    };
    const interval = { excessLowPct: -0.87, excessReturnPct: 0.53, excessHighPct: 1.93 };
    const horizon = { ...backtest.horizons[0], ...returns, ...interval, holdingDays: 20, verdict: "INCONCLUSIVE" };
    api.runBacktest = async () => ({ ...backtest, horizons: [horizon] });
    await openResults([STREAK], { api });

    await pressButton("Backtest");

    expect(screen.getByRole("img", { name: /^Margin of error: −0\.87 to \+1\.93 points/ })).toBeVisible();
    expect(screen.getByTestId("returns")).toHaveTextContent(
      /^Before costsMean return\+1\.19%Market return\+0\.66%.*After costsMean return\+0\.60%/,
    );
  });

  test("moves the app to a newer publication that the server answers from", async () => {
    const api = createFakeApi({ dataDate: "2026-12-08" });
    await openResults([STREAK], { api });
    api.publish();

    await pressButton("Backtest");
    expect(screen.getByText(/–2026\/12\/09$/)).toBeVisible();

    await pressButton("Back");
    expect(screen.getByText(/^Wed 2026\/12\/09/)).toBeVisible();
  });

  test("loads on Retry after a failed request", async () => {
    const api = createFakeApi();
    await openResults([STREAK], { api });
    api.setFailureMode("network-error");
    await pressButton("Backtest");
    api.setFailureMode("none");

    await pressElement(screen.getAllByRole("button", { name: "Retry" }).at(-1));

    expect(screen.getByTestId("verdict")).toBeVisible();
  });

  test("request omits the saved screen's name", async () => {
    const api = createFakeApi();
    const runBacktest = jest.spyOn(api, "runBacktest");
    await openResults([STREAK], { api });

    await pressButton("Backtest");

    expect(runBacktest.mock.lastCall[0]).toEqual({ logic: "AND", conditions: [STREAK] });
  });
});
