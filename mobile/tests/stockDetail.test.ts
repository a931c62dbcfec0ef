import { createFakeApi } from "@lotwise/dev/fakeApi";
import { buildDividend } from "@lotwise/core/testing";
import { screen } from "expo-router/testing-library";
import {
  getRow,
  launchApp,
  listRowCodes,
  pressButton,
  pressElement,
  relaunchApp,
  selectOption,
} from "./support/launchApp";
import { countCandles, selectTab } from "./support/stockDetail";

describe("the headline", () => {
  test("has the close, its change and its date", async () => {
    await launchApp("/stock/2330");

    expect(screen.getByTestId("price-headline")).toHaveTextContent("2,160+35 (+1.65%)12/09 close");
  });

  test("names a limit-up close", async () => {
    await launchApp("/stock/8069");

    expect(screen.getByText("Limit up")).toBeVisible();
  });

  test("says that the day's flows are preliminary", async () => {
    await launchApp("/stock/2330", createFakeApi({ edition: "PRELIMINARY" }));

    expect(screen.getByTestId("price-headline")).toHaveTextContent(/Flows preliminary$/);
  });

  test("gives a halted stock's close its own date and no change", async () => {
    await launchApp("/stock/2355");

    expect(screen.getByTestId("price-headline")).toHaveTextContent("66.6012/04 close");
    expect(screen.getByText(/^Trading is halted .* no quote for 12\/09/)).toBeVisible();
  });
});

test("a disposition stays in view on another tab, with its dates and its effect on an order", async () => {
  await launchApp("/stock/6488");

  await selectTab("Flows");

  expect(screen.getByText(/from 12\/10 to 12\/23\. Orders are matched only every few minutes/)).toBeVisible();
});

test("a new listing shows a dash for its score", async () => {
  await launchApp("/stock/7889");

  expect(screen.getByTestId("score")).toHaveTextContent("—");
});

test("the daily flows can show dealer hedging", async () => {
  await launchApp("/stock/2330");
  await selectTab("Flows");

  await pressButton("Dealer hedging");

  expect(screen.getByText("Hedging")).toBeVisible();
});

test("Lending leads with the trends of the two balances", async () => {
  await launchApp("/stock/2330");

  await selectTab("Lending");

  expect(screen.getByRole("slider", { name: /^Margin balance over 30 trading days/ })).toBeVisible();
  expect(screen.getByRole("slider", { name: /^Borrowed, sold over 30 trading days/ })).toBeVisible();
});

describe("holders and revenue", () => {
  test("a company has 13 months of revenue and the two ratios", async () => {
    await launchApp("/stock/2330");

    await selectTab("Company");

    expect(screen.getByRole("heading", { name: /^26\/10 revenue/ })).toBeVisible();
    expect(screen.getByRole("slider", { name: /of 13 months/ })).toBeVisible();
    expect(screen.getAllByText(/^P\/[EB] ratio$/)).toHaveLength(2);
  });

  test("a single stored week is explained", async () => {
    await launchApp("/stock/7889");

    await selectTab("Company");

    expect(screen.getByText(/^Only one week is stored/)).toBeVisible();
  });

  test("an ETF has holders and no company section", async () => {
    await launchApp("/stock/0056");

    await selectTab("Holders");

    expect(screen.getByText("1,000+ lots")).toBeVisible();
    expect(screen.queryByText(/revenue|P\/E/i)).toBeNull();
  });
});

describe("dividends", () => {
  async function openDividends(dividends) {
    await launchApp("/stock/2330", createFakeApi({ reference: { dividends } }));
    await selectTab("Dividends");
  }

  test("only the payments that the yield counts are marked", async () => {
    await openDividends([buildDividend("2025-06-12", 4), buildDividend("2026-06-11", 6)]);

    expect(screen.getByTestId("dividend-2026-06-11")).toHaveTextContent(/In yield/);
    expect(screen.getByTestId("dividend-2025-06-12")).not.toHaveTextContent(/In yield/);
  });

  test("a payout already made is told from one still ahead", async () => {
    await openDividends([
      buildDividend("2026-06-11", 6, { paymentDate: "2026-07-09" }),
      buildDividend("2026-12-17", 7, { paymentDate: "2027-01-07" }),
    ]);

    expect(screen.getByTestId("yield-card")).toHaveTextContent(/Ex-date passedNT\$6Ex-date still aheadNT\$7/);
    expect(screen.getByTestId("dividend-2026-06-11")).toHaveTextContent(/Paid on 07\/09/);
    expect(screen.getByTestId("dividend-2026-12-17")).toHaveTextContent(/To be paid on 01\/07/);
  });

  test("a yield restated after a stock dividend is explained", async () => {
    await openDividends([buildDividend("2026-06-11", 6, { stockDividend: 10 })]);

    expect(screen.getByTestId("yield-card")).toHaveTextContent(/1-year cashNT\$3.*restated per current share/);
  });

  test("a yield whose last ex-date is over a year old says so", async () => {
    await openDividends([buildDividend("2025-11-21", 6)]);

    expect(screen.getByText("The last ex-date was 2025/11/21, over a year ago.")).toBeVisible();
  });
});

test("each tab names the missing report that affects it", async () => {
  const kinds = ["dayTrades", "shortSales", "holdings", "borrowings", "revenues", "dividends"];
  await launchApp("/stock/2330", createFakeApi({ missingReports: kinds.map((kind) => ({ kind })) }));

  for (const [tab, report] of [
    ["Chart", /Missing.*day.trading/i],
    ["Chart", /Missing: borrowed shares sold.*The lending part/],
    ["Flows", /Missing.*foreign holding/i],
    ["Lending", /Missing.*borrowing/i],
    ["Company", /Missing.*revenue/i],
    ["Dividends", /Missing.*dividend/i],
  ]) {
    await selectTab(tab);
    expect(screen.getByText(report)).toBeVisible();
  }
  expect(screen.queryByText("No dividend has been announced recently.")).toBeNull();
});

describe("previous and next", () => {
  test("follow the list that the stock was opened from, and Back returns to it", async () => {
    await launchApp();
    const codes = listRowCodes();
    await pressElement(getRow(codes[1]));

    await pressButton("Next stock");

    expect(screen).toHavePathname(`/stock/${codes[2]}`);
    expect(screen.getByText(`3 / ${codes.length}`)).toBeVisible();

    await pressButton("Back");

    expect(screen).toHavePathname("/");
  });

  test("keep the tab and the range, and stop at the end of the list", async () => {
    await launchApp("/stock/2317?codes=2330-2317");
    await selectTab("Lending");
    await selectOption("60D");

    await pressButton("Previous stock");

    expect(screen.getByRole("heading", { name: "台積電" })).toBeVisible();
    expect(screen.getByRole("tab", { name: "Lending" })).toBeSelected();
    expect(screen.getByRole("radio", { name: "60D" })).toBeChecked();
    expect(screen.getByRole("button", { name: "Previous stock" })).toBeDisabled();
  });

  test("show the next stock's chart without waiting for the server", async () => {
    const api = await launchApp("/stock/2330?codes=2330-7889");
    api.setFailureMode("delay");

    await pressButton("Next stock");

    expect(countCandles()).toBe(6);
  });

  test("continue past a code that is no longer listed", async () => {
    await launchApp("/stock/8888?codes=8888-2330");

    await pressButton("Next stock");

    expect(screen.getByRole("heading", { name: "台積電" })).toBeVisible();
  });
});

test("the star adds the stock to the watchlist", async () => {
  await launchApp("/stock/2330");

  await pressButton("Add 台積電 to watchlist");
  await relaunchApp("/watchlist");

  expect(listRowCodes()).toEqual(["2330"]);
});

test.each(["8888", "x"])("the unknown code %s shows the not-found state", async (code) => {
  await launchApp(`/stock/${code}`);

  expect(screen.getByText(`No stock has the code ${code}.`)).toBeVisible();
});
