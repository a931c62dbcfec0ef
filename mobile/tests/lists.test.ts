import { createFakeApi } from "@lotwise/dev/fakeApi";
import { screen } from "expo-router/testing-library";
import {
  enterText,
  getRow,
  launchApp,
  listRowCodes,
  pressButton,
  pressElement,
  relaunchApp,
  selectOption,
} from "./support/launchApp";

describe("Lending", () => {
  test("3-day net selling is in descending order", async () => {
    const api = await launchApp("/lending");

    await pressButton(/^Sort by/);
    await selectOption("3-day net selling");

    const details = await Promise.all(listRowCodes().map((code) => api.getStockDetail(code)));
    const values = details.map(({ lending }) => lending.at(-1).net3d);
    expect(values).toHaveLength(29);
    expect(values).toEqual(values.toSorted((left, right) => right - left));
  });

  test("all 18 sort options are selectable", async () => {
    await launchApp("/lending");
    await pressButton(/^Sort by/);
    const names = screen.getAllByRole("radio").flatMap(({ props }) => props.accessibilityLabel ?? []);

    for (const name of names) {
      await pressElement(screen.getByLabelText(name));
      await pressElement(screen.getByLabelText(`Sort by: ${name}`));
    }

    expect(new Set(names).size).toBe(18);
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

  test("a row has the close, the change, the sorted key and a related one", async () => {
    await launchApp("/lending");

    expect(getRow("2330")).toHaveTextContent(/2,160\+1\.65%18,0290\.91%$/);
  });

  test("the margin balance is one tap away", async () => {
    await launchApp("/lending");

    await selectOption("Margin");

    expect(getRow("2330")).toHaveTextContent(/6,303−96$/);
  });

  test("the sort key survives a relaunch", async () => {
    await launchApp("/lending");
    await selectOption("Margin");

    await relaunchApp("/lending");

    expect(screen.getByLabelText("Sort by: Margin balance")).toBeVisible();
  });

  test("a sum that one market lacks a day of ranks the other market and says so", async () => {
    const missingReports = [{ kind: "shortSales", market: "LISTED", dates: ["2026-12-08"] }];
    await launchApp("/lending", createFakeApi({ missingReports }));

    await pressButton(/^Sort by/);
    await selectOption("3-day net selling");

    expect(screen.getByText(/12\/08.*This ranking has OTC stocks only\.$/)).toBeVisible();
    expect(listRowCodes()).toHaveLength(8);
  });

  test("a key that does not span the missing day has no notice", async () => {
    const missingReports = [{ kind: "shortSales", market: "LISTED", dates: ["2026-12-08"] }];
    await launchApp("/lending", createFakeApi({ missingReports }));

    expect(listRowCodes()).toHaveLength(29);
    expect(screen.queryByText(/12\/08/)).toBeNull();
  });

  test("a key whose report is missing ranks nothing and does not blame the filter", async () => {
    await launchApp("/lending", createFakeApi({ missingReports: [{ kind: "borrowings" }] }));

    await selectOption("On loan");

    expect(listRowCodes()).toEqual([]);
    expect(screen.getByText("This list needs data that has not arrived.")).toBeVisible();
  });

  test("before the evening reports, the figures and the closes each have their date", async () => {
    await launchApp("/lending", createFakeApi({ missingReports: [{ kind: "margins", status: "LATE" }] }));

    expect(screen.getByText(/This ranking is for 12\/08\.$/)).toBeVisible();
    expect(screen.getByText("12/09 Close")).toBeVisible();
  });
});

describe.each([
  ["/", "2317", "Foreign buying · 1D", "3 / 13"],
  ["/lending", "2317", "Outstanding shares", "19 / 29"],
  ["/dividends", "6488", "Yield Ranking", "1 / 27"],
])("the list of %s", (url, code, title, position) => {
  test("opens Stock Detail at the row's position", async () => {
    await launchApp(url);

    await pressElement(getRow(code));

    expect(screen).toHavePathname(`/stock/${code}`);
    expect(screen.getByText(position)).toBeVisible();
    expect(screen.getByText(title)).toBeVisible();
  });

  test("marks a stock under disposition", async () => {
    const dates = { announcedDate: "2026-12-09", startDate: "2026-12-10", endDate: "2026-12-18" };
    await launchApp(url, createFakeApi({ reference: { dispositions: [{ code, ...dates }] } }));

    expect(getRow(code)).toHaveTextContent(/Disposition/);
  });

  test("says when the restrictions are unknown", async () => {
    await launchApp(url, createFakeApi({ missingReports: [{ kind: "attentions" }] }));

    expect(screen.getByText(/A stock without a badge may still be restricted\.$/)).toBeVisible();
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
