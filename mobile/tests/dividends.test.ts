import { createFakeApi } from "@lotwise/dev/fakeApi";
import { fireEvent, screen } from "expo-router/testing-library";
import {
  flushUpdates,
  getRow,
  launchApp,
  listRowCodes,
  pressButton,
  pressElement,
  relaunchApp,
  selectOption,
  storeWatchlist,
} from "./support/launchApp";

async function openSchedule(api?) {
  await launchApp("/dividends", api);
  await selectOption("Ex-Dividend Schedule");
}

async function selectMarket(name) {
  await pressButton(/^Market:/);
  await selectOption(name);
}

describe("the yield ranking", () => {
  test("tells a payout that is over from one still ahead", async () => {
    await launchApp("/dividends");

    expect(getRow("1101")).toHaveTextContent(/1 paymentWent ex 03\/09/);
    expect(getRow("3264")).toHaveTextContent(/4 paymentsNT\$1\.95 ahead/);
  });

  test("explains its adjusted mark", async () => {
    await launchApp("/dividends");

    await pressButton("About yields");

    expect(getRow("1216")).toHaveTextContent(/adjusted/);
    expect(screen.getByText(/“Adjusted” means/)).toBeVisible();
  });

  test("says when one market's announcements are missing", async () => {
    await launchApp("/dividends", createFakeApi({ missingReports: [{ kind: "dividends", market: "LISTED" }] }));

    expect(screen.getByText(/Some stocks may be absent, or have too low a yield\.$/)).toBeVisible();
  });
});

describe("the schedule", () => {
  test("lists the events after the data date, nearest first", async () => {
    await openSchedule();

    expect(listRowCodes().slice(0, 3)).toEqual(["00679B", "3264", "009805"]);
  });

  test("lists past events from the data date backward", async () => {
    await openSchedule();

    await selectOption("Past");

    expect(listRowCodes().slice(0, 4)).toEqual(["2382", "0056", "2002", "0050"]);
  });

  test("shows a past event's recovery in place of its last day to buy", async () => {
    await openSchedule();

    await selectOption("Past");

    expect(getRow("2002")).toHaveTextContent(/Recovered in 4 days/);
    expect(screen.queryByText(/^Last day to buy/)).toBeNull();
  });

  test("pins the date of the events at the top", async () => {
    await openSchedule();
    await selectOption("Past");

    // Every item is 100 high, so this offset is in the second event of the second date.
    fireEvent.scroll(screen.getByTestId("data-list"), { nativeEvent: { contentOffset: { x: 0, y: 410 } } });
    await flushUpdates();

    expect(screen.getByTestId("pinned-date", { includeHiddenElements: true })).toHaveTextContent(/^Tue 2026\/12\/01/);
  });

  test("jumps to the last event of a past month", async () => {
    await openSchedule();
    await selectOption("Past");

    await pressButton(/^Jump to month/);
    await selectOption("2026/10");

    expect(listRowCodes().slice(0, 3)).toEqual(["2412", "2603", "2355"]);
  });

  test.each([
    ["2026-12-15T14:29", 0],
    ["2026-12-15T14:30", 1],
  ])("at %s, marks %d last days to buy as passed", async (taipeiTime, expectedCount) => {
    await launchApp("/dividends");
    jest.setSystemTime(new Date(`${taipeiTime}+08:00`));

    await selectOption("Ex-Dividend Schedule");

    expect(screen.queryAllByText(/\(passed\)$/)).toHaveLength(expectedCount);
  });

  test("opens Stock Detail at the event's position", async () => {
    await openSchedule();

    await pressElement(getRow("3264"));

    expect(screen.getByText("2 / 8")).toBeVisible();
  });

  test("can show the watchlist only", async () => {
    storeWatchlist(["3264"]);
    await openSchedule();

    await pressButton("Watchlist only");

    expect(listRowCodes()).toEqual(["3264"]);
  });

  test("says that the watchlist is empty when it shows the watchlist only", async () => {
    await openSchedule();

    await pressButton("Watchlist only");

    expect(screen.getByText("Your watchlist is empty.")).toBeVisible();
  });

  test("does not blame the filter when the announcements are missing", async () => {
    await openSchedule(createFakeApi({ missingReports: [{ kind: "dividends" }] }));

    expect(screen.getByText(/Some ex-dates may be absent\.$/)).toBeVisible();
    expect(screen.getByText("This list needs data that has not arrived.")).toBeVisible();
  });
});

test("the market filter survives a change of view", async () => {
  await launchApp("/dividends");
  await selectMarket("OTC");

  await selectOption("Ex-Dividend Schedule");

  expect(listRowCodes()).toEqual(["00679B", "3264", "5274"]);
});

test("the view and its filter survive a relaunch", async () => {
  await openSchedule();
  await selectMarket("OTC");

  await relaunchApp("/dividends");

  expect(listRowCodes()).toEqual(["00679B", "3264", "5274"]);
});
