import { createFakeApi } from "@lotwise/dev/fakeApi";
import { fireEvent, screen } from "expo-router/testing-library";
import { launchApp, listRowCodes, pressButton, pressElement, selectOption } from "./support/launchApp";

const reference = {
  indices: [
    { date: "2026-12-03", market: "LISTED", close: 40_100, change: 100, tradedValue: 600e9 },
    { date: "2026-12-09", market: "LISTED", close: 38_633.29, change: -343.52, tradedValue: 566.7e9 },
    { date: "2026-12-09", market: "OTC", close: 302.13, change: -2.26, tradedValue: null },
  ],
  futures: [
    { date: "2026-12-08", group: "FOREIGN", netOpenInterest: -97_085 },
    { date: "2026-12-09", group: "FOREIGN", netOpenInterest: -97_463 },
    { date: "2026-12-09", group: "TRUST", netOpenInterest: 70_000 },
  ],
};

function getHeroCard() {
  return screen.getByRole("button", { name: /net \(NT\$\)$/ });
}

describe("the hero card", () => {
  test("names the listed market and shows its index and totals", async () => {
    await launchApp("/", createFakeApi({ reference }));

    expect(getHeroCard()).toHaveTextContent(
      /^Listed · 1D.*TAIEX 38,633−0\.88%Foreign−28\.28BTrust−3\.42BDealer−1\.78B$/,
    );
  });

  test("follows the market filter", async () => {
    await launchApp("/", createFakeApi({ reference }));

    await pressButton(/^Market:/);
    await selectOption("OTC");

    expect(getHeroCard()).toHaveTextContent(/^OTC · 1D.*TPEx 302\.13−0\.74%Foreign\+7\.09B/);
  });

  test("follows the period", async () => {
    await launchApp("/", createFakeApi({ reference }));

    await selectOption("5D");

    expect(getHeroCard()).toHaveTextContent(/^Listed · 5D.*−3\.42%Foreign−116\.8B/);
  });

  test("names a missing day of the period and shows no partial sum", async () => {
    await launchApp("/", createFakeApi({ missingReports: [{ kind: "marketTotals", dates: ["2026-12-07"] }] }));

    await selectOption("5D");

    expect(getHeroCard()).toHaveTextContent(/Foreign—Trust—Dealer—.*12\/07/);
  });

  test("says when the period starts before the stored totals", async () => {
    await launchApp("/", createFakeApi({ dataDate: "2026-10-26" }));

    await selectOption("5D");

    expect(getHeroCard()).toHaveTextContent(/The stored totals do not cover this whole period\.$/);
  });

  test("opens the Market screen with the ranking's group and period", async () => {
    await launchApp();
    await selectOption("Trust");
    await selectOption("5D");

    await pressElement(getHeroCard());

    expect(screen.getByRole("radio", { name: "OTC" })).toHaveTextContent("OTC−438.33M");
  });
});

describe("the Market screen", () => {
  test("shows both indices, the traded value, and the advancers and decliners", async () => {
    await launchApp("/market", createFakeApi({ reference }));

    for (const text of [
      "38,633.29",
      "−343.52 (−0.88%)",
      "Traded NT$566.7B · 10 up · 5 down",
      "302.13",
      "5 up · 2 down",
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test("shows the futures position and its change", async () => {
    await launchApp("/market", createFakeApi({ reference }));

    expect(screen.getByText("−97,463 contracts")).toBeVisible();
    expect(screen.getByText("−378 on the day")).toBeVisible();
  });

  test("shows the chosen group's futures position", async () => {
    await launchApp("/market", createFakeApi({ reference }));

    await selectOption("Trust");

    expect(screen.getByText("+70,000 contracts")).toBeVisible();
  });

  test("does not show an earlier day's index or position in place of the data date's", async () => {
    const earlierRecords = { indices: reference.indices.slice(0, 1), futures: reference.futures.slice(0, 1) };
    await launchApp("/market", createFakeApi({ reference: earlierRecords }));

    expect(screen.getAllByText("—")).toHaveLength(3);
  });

  test("names a missing report", async () => {
    await launchApp("/market", createFakeApi({ missingReports: [{ kind: "futures" }] }));

    expect(screen.getByText(/^Missing: .*futures/)).toBeVisible();
  });

  test("reads an earlier day of a chart to a screen reader", async () => {
    await launchApp("/market", createFakeApi({ reference }));
    const chart = screen.getByRole("slider", { name: "Daily net open interest" });

    fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });

    expect(chart).toHaveAccessibilityValue({ text: "12/08 · −97,085 contracts" });
  });

  test("puts the largest inflow beside the largest outflow", async () => {
    await launchApp("/market");

    expect(screen.getAllByTestId("industry-BUY")[0]).toHaveTextContent("Other electronics+1.07");
    expect(screen.getAllByTestId("industry-SELL")[0]).toHaveTextContent("Semiconductors−7.62");
  });

  test("expands to every industry", async () => {
    await launchApp("/market");

    await pressButton("All");

    expect(screen.getAllByTestId("industry-SELL")).toHaveLength(7);
  });

  test("opens an industry's ranking, which has no security type filter", async () => {
    await launchApp("/market");

    await pressButton(/^Cement/);

    expect(listRowCodes()).toEqual(["1101"]);
    expect(screen.queryByLabelText(/^Security type/)).toBeNull();
  });
});

test.each(["/unknown", "/industry?period=2", "/market?date=yesterday", "/screen-results?definition=x"])(
  "%s shows the not-found state",
  async (url) => {
    await launchApp(url);

    expect(screen.getByText("This page does not exist.")).toBeVisible();
  },
);
