import { screen } from "expo-router/testing-library";
import { androidStorage } from "../support/androidStorage";
import { createFailingApi, pressButton, pressElement, relaunchApp } from "../support/launchApp";
import { launchWithWatchlist } from "./actions";
import { BACKUP } from "./files";

function listLines() {
  return screen.getAllByTestId("summary-line");
}

function storeScreen(condition) {
  const screens = [{ ...BACKUP.savedScreens[0], conditions: [condition] }];
  androidStorage.entries.set("user/saved-screens/v1", JSON.stringify(screens));
}

test("a foreign net of 4 times its average is in the summary with its marker and its reason, also offline", async () => {
  await launchWithWatchlist(["2317"]);

  await relaunchApp("/watchlist", createFailingApi());

  expect(listLines()[0]).toHaveTextContent("⚡️鴻海 Foreign +4,673 lots (4× usual)");
});

test("the summary has five stock lines until it is expanded", async () => {
  await launchWithWatchlist(["1101", "1216", "1301", "1303", "2002", "2303", "2382"]);
  expect(listLines()).toHaveLength(5);

  await pressButton("2 more");

  expect(listLines()).toHaveLength(7);
  expect(screen.getByTestId("daily-summary")).toHaveTextContent(/⚡️廣達 Trust turned/);
});

test("upcoming events follow the day's lines in date order", async () => {
  await launchWithWatchlist(["00679B", "6488", "4123"]);

  const [, ...eventLines] = listLines();
  expect(eventLines[0]).toHaveTextContent(/晟德 Disposition ends 12\/09$/);
  expect(eventLines[1]).toHaveTextContent(/環球晶 Disposition 12\/10 to 12\/23$/);
  expect(eventLines[2]).toHaveTextContent(/元大美債20年 Ex-dividend 12\/16, last day to buy 12\/15$/);
});

test("a stock's line opens its detail", async () => {
  await launchWithWatchlist(["8069"]);

  await pressElement(screen.getByText("Limit up"));

  expect(screen).toHavePathname("/stock/8069");
});

test("a saved screen's line opens its new matches", async () => {
  storeScreen({ type: "METRIC", metric: "returnPct", days: 1, min: 9 });
  await launchWithWatchlist(["8069"]);

  await pressElement(screen.getByText("連買 1 new match, 1 in your watchlist"));

  expect(screen).toHavePathname("/screen-results");
  expect(screen).toHaveSearchParams(expect.objectContaining({ id: "screen-1", view: "new" }));
});

test("a day without markers or notes is quiet", async () => {
  await launchWithWatchlist(["2330"]);

  expect(screen.getByText(/^A quiet day/)).toBeVisible();
});

test("a day with a missing report is not called quiet, and the report is named", async () => {
  await launchWithWatchlist(["2330"], { missingReports: [{ kind: "margins" }] });

  expect(screen.queryByText(/quiet day/)).toBeNull();
  expect(screen.getByText(/margin.*12\/09.*The summary and the markers may be incomplete/i)).toBeVisible();
});

test("a saved screen that lacks its report has unknown new matches", async () => {
  storeScreen({ type: "METRIC", metric: "dayTradePct", min: 50 });

  await launchWithWatchlist(["2330"], { missingReports: [{ kind: "dayTrades" }] });

  expect(screen.getByText(/^New matches of some saved screens are unknown/)).toBeVisible();
});
