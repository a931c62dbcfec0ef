import { createFakeApi } from "@lotwise/dev/fakeApi";
import { fireEvent, screen, within } from "expo-router/testing-library";
import {
  enterText,
  flushUpdates,
  getRow,
  launchApp,
  listRowCodes,
  pressButton,
  relaunchApp,
  selectOption,
  storeWatchlist,
} from "./support/launchApp";

async function enterPriceRange(min, max) {
  await pressButton(/^Price range/);
  await enterText("Min price", min);
  await enterText("Max price", max);
}

function listNewCodes() {
  return listRowCodes().filter((code) => within(getRow(code)).queryByText("New"));
}

function loadListedDetails(api) {
  return Promise.all(listRowCodes().map((code) => api.getStockDetail(code)));
}

test("a fresh install shows foreign 1-day buying by shares, with the data date", async () => {
  await launchApp();

  for (const name of ["Foreign", "1D", "Buy"]) expect(screen.getByRole("radio", { name })).toBeChecked();
  expect(screen.getByText("By shares")).toBeVisible();
  expect(screen.getByText("Wed 2026/12/09 · Final")).toBeVisible();
  expect(listRowCodes()[0]).toBe("009805");
});

test("5 days by amount lists the largest 5-day amount first", async () => {
  const api = await launchApp();

  await selectOption("5D");
  await pressButton(/^Sort by/);
  await selectOption("By amount");

  const amounts = (await loadListedDetails(api)).map(({ flows }) =>
    flows
      .filter(({ group }) => group === "FOREIGN")
      .slice(-5)
      .reduce((sum, { netAmount }) => sum + netAmount, 0),
  );
  expect(amounts.length).toBeGreaterThan(5);
  expect(amounts).toEqual(amounts.toSorted((left, right) => right - left));
});

test("a price range of 50 to 100 lists only closes within it", async () => {
  const api = await launchApp();

  await enterPriceRange("５０", "100");
  await pressButton("Apply");

  const closes = (await loadListedDetails(api)).map(({ stock }) => stock.close);
  expect(closes).not.toEqual([]);
  expect(closes.filter((close) => close < 50 || close > 100)).toEqual([]);
});

test("a minimum above the maximum shows an error and cannot be applied", async () => {
  await launchApp();

  await enterPriceRange("100", "50");

  expect(screen.getByRole("alert")).toHaveTextContent("Min price cannot be above max price.");
  expect(screen.getByRole("button", { name: "Apply" })).toBeDisabled();
});

test("a filter without matches shows the empty state", async () => {
  await launchApp();

  await enterPriceRange("90,000", "");
  await pressButton("Apply");

  expect(screen.getByText("No data for this filter.")).toBeVisible();
});

test("a 20-day ranking sums 20 days", async () => {
  await launchApp();

  await selectOption("20D");

  expect(getRow("2002")).toHaveTextContent(/\+295,726/);
});

test("a period longer than the stored history says so", async () => {
  await launchApp("/", createFakeApi({ dataDate: "2026-12-08" }));

  await selectOption("60D");

  expect(screen.getByText("Only 34 trading days are stored so far.")).toBeVisible();
});

test("a streak ranking shows the streak's net, although the period's has the other sign", async () => {
  await launchApp();

  await selectOption("10D");
  await pressButton(/^Sort by/);
  await selectOption("By streak");

  expect(getRow("009805")).toHaveTextContent(/Buying 3d.*\+22,771/);
});

test("dealers can be ranked without their hedging", async () => {
  await launchApp();

  await selectOption("Dealer");
  await pressButton("No hedging");

  expect(listRowCodes().slice(0, 3)).toEqual(["1101", "009805", "4123"]);
});

test("only watched stocks have a star", async () => {
  storeWatchlist(["2317"]);
  await launchApp();

  const starredCodes = listRowCodes().filter((code) => within(getRow(code)).queryByLabelText("In your watchlist"));

  expect(starredCodes).toEqual(["2317"]);
});

test("the filters survive a relaunch", async () => {
  await launchApp();
  for (const name of ["Trust", "5D", "Sell"]) await selectOption(name);
  await enterPriceRange("50", "");
  await pressButton("Apply");

  await relaunchApp();

  for (const name of ["Trust", "5D", "Sell"]) expect(screen.getByRole("radio", { name })).toBeChecked();
  expect(screen.getByText("≥ 50")).toBeVisible();
});

test("the current choice is pinned once the controls have scrolled away", async () => {
  await launchApp();
  await pressButton(/^Market:/);
  await selectOption("Listed");
  const name = "Foreign buying · 1D · By shares · Listed";
  expect(screen.queryByRole("button", { name })).toBeNull();

  fireEvent.scroll(screen.getByTestId("data-list"), { nativeEvent: { contentOffset: { x: 0, y: 600 } } });
  await flushUpdates();

  expect(screen.getByRole("button", { name })).toBeVisible();
});

describe("new to the top 20", () => {
  test("marks the stocks that the same ranking lacked on the previous day", async () => {
    await launchApp();

    expect(listNewCodes()).toEqual(["0056", "0053"]);
  });

  test("follows the filter", async () => {
    await launchApp();

    await selectOption("Dealer");

    expect(listNewCodes()).toEqual(["4123", "6488", "2412"]);
  });

  test("marks nothing when the previous day has no ranking for the period", async () => {
    await launchApp("/", createFakeApi({ dataDate: "2026-10-26" }));

    await selectOption("3D");

    expect(listRowCodes()[0]).toBe("1216");
    expect(listNewCodes()).toEqual([]);
  });
});
