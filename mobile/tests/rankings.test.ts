import { screen } from "expo-router/testing-library";
import {
  enterText,
  getRow,
  launchApp,
  listRowCodes,
  pressButton,
  pressElement,
  selectOption,
} from "./support/launchApp";

async function enterPriceRange(min, max) {
  await pressButton(/^Price range/);
  await enterText("Min price", min);
  await enterText("Max price", max);
}

function loadListedDetails(api) {
  return Promise.all(listRowCodes().map((code) => api.getStockDetail(code)));
}

test("acceptance 1: a fresh install shows foreign 1-day buying by shares, with the data date", async () => {
  await launchApp();

  for (const name of ["Foreign", "1D", "Buy"]) expect(screen.getByRole("radio", { name })).toBeChecked();
  expect(screen.getByText("By shares")).toBeVisible();
  expect(screen.getByText("Wed 2026/12/09 · Final")).toBeVisible();
  expect(listRowCodes()[0]).toBe("009805");
});

test("acceptance 2: 5 days by amount lists the largest 5-day amount first", async () => {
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

test("acceptance 3: a price range of 50 to 100 lists only closes within it", async () => {
  const api = await launchApp();

  await enterPriceRange("５０", "100");
  await pressButton("Apply");

  const closes = (await loadListedDetails(api)).map(({ stock }) => stock.close);
  expect(closes).not.toEqual([]);
  expect(closes.filter((close) => close < 50 || close > 100)).toEqual([]);
});

test("acceptance 3: a minimum above the maximum shows an error and cannot be applied", async () => {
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

test("a row opens Stock Detail", async () => {
  await launchApp();

  await pressElement(getRow("2317"));

  expect(screen).toHavePathname("/stock/2317");
});

test("the hero card shows the listed market's totals", async () => {
  await launchApp();

  expect(screen.getByRole("button", { name: "Listed: Foreign" })).toHaveTextContent(
    /−28\.28BTrust−3\.42BDealer−1\.78B/,
  );
});

test("the hero card opens the Market screen, which has the OTC total", async () => {
  await launchApp();

  await pressButton("Listed: Foreign");

  expect(screen.getByText("+7.09B")).toBeVisible();
});

test("an industry opens its own ranking", async () => {
  await launchApp("/market");

  await pressButton(/^Cement/);

  expect(listRowCodes()).toEqual(["1101"]);
});

test.each(["/unknown", "/industry?period=2", "/screen-results?definition=x"])(
  "%s shows the not-found state",
  async (url) => {
    await launchApp(url);

    expect(screen.getByText("This page does not exist.")).toBeVisible();
  },
);
