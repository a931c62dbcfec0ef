import { screen } from "expo-router/testing-library";
import {
  enterText,
  getRow,
  launchApp,
  listRowCodes,
  pressButton,
  pressElement,
  selectOption,
  storeWatchlist,
} from "./support/launchApp";

describe("Lending", () => {
  test("acceptance 4: 3-day net selling is in descending order", async () => {
    const api = await launchApp("/lending");

    await pressButton(/^Sort by/);
    await selectOption("3-day net selling");

    const details = await Promise.all(listRowCodes().map((code) => api.getStockDetail(code)));
    const values = details.map(({ lending }) => lending.at(-1).net3d);
    expect(values).toHaveLength(29);
    expect(values).toEqual(values.toSorted((left, right) => right - left));
  });

  test("acceptance 4: all 18 sort options are selectable", async () => {
    await launchApp("/lending");
    const selectedLabels = new Set();

    for (let index = 0; index < 18; index += 1) {
      await pressElement(screen.getByLabelText(/^Sort by/));
      await pressElement(screen.getAllByRole("radio")[index]);
      selectedLabels.add(screen.getByLabelText(/^Sort by/).props.accessibilityLabel);
    }

    expect(selectedLabels.size).toBe(18);
  });

  test("the direction chip reverses the list", async () => {
    await launchApp("/lending");
    const descendingCodes = listRowCodes();

    await pressButton("High to low");

    expect(listRowCodes()).toEqual(descendingCodes.toReversed());
  });

  test("the market and type filters combine", async () => {
    await launchApp("/lending");

    await pressButton(/^Market/);
    await selectOption("OTC");
    await pressButton(/^Security type/);
    await selectOption("ETFs");

    expect(listRowCodes()).toEqual(["00679B"]);
  });
});

describe("Dividends", () => {
  async function openSchedule(taipeiTime = "2026-12-09T23:00") {
    await launchApp("/dividends");
    jest.setSystemTime(new Date(`${taipeiTime}+08:00`));
    await selectOption("Ex-Dividend Schedule");
  }

  function listHeadingDates() {
    return screen
      .getAllByRole("heading", { name: /\d{4}\/\d\d\/\d\d$/ })
      .map(({ props }) => props.children.slice(4))
      .sort();
  }

  test("a yield names its payment count", async () => {
    await launchApp("/dividends");

    expect(getRow("0056")).toHaveTextContent(/4 payments/);
  });

  test("the schedule starts after the data date", async () => {
    await openSchedule();

    expect(listHeadingDates()[0]).toBe("2026/12/16");
  });

  test("past events end on the data date at the latest", async () => {
    await openSchedule();

    await selectOption("Past");

    expect(listHeadingDates().at(-1)).toBe("2026/12/09");
  });

  test.each([
    ["2026-12-15T14:29", 0],
    ["2026-12-15T14:30", 1],
  ])("at %s, %d last days to buy are marked as passed", async (taipeiTime, expectedCount) => {
    await openSchedule(taipeiTime);

    expect(screen.queryAllByText(/\(passed\)$/)).toHaveLength(expectedCount);
  });

  test("the schedule can show the watchlist only", async () => {
    storeWatchlist(["3264"]);
    await openSchedule();

    await pressButton("Watchlist only");

    expect(listRowCodes()).toEqual(["3264"]);
  });
});

describe("Search", () => {
  test.each(["/", "/lending", "/dividends", "/screener", "/watchlist"])(
    "finds a stock from the header of %s",
    async (url) => {
      await launchApp(url);

      await pressButton("Search");
      await enterText("Code or name", " 臺積 ");

      expect(listRowCodes()).toEqual(["2330"]);
    },
  );

  test("shows unmatched text as it was typed", async () => {
    await launchApp("/search");

    await enterText("Code or name", "$t(common.back) {{text}} $&");

    expect(screen.getByText("No stock matches “$t(common.back) {{text}} $&”.")).toBeVisible();
  });
});
