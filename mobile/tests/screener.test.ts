import { screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { androidStorage } from "./support/androidStorage";
import {
  createFailingApi,
  enterText,
  launchApp,
  listRowCodes,
  pressButton,
  relaunchApp,
  selectOption,
} from "./support/launchApp";

async function addCondition(name) {
  await pressButton("Add condition");
  await selectOption(name);
}

async function changeConditionType(name) {
  await pressButton(/^Consecutive net buying/);
  await selectOption(name);
}

async function enterSixOfFourDays() {
  await changeConditionType("Net buying on N of M days");
  await enterText("Days (N)", "6");
  await enterText("Out of (M)", "4");
}

async function saveScreen(name) {
  await pressButton("Save");
  if (name !== undefined) await enterText("Name", name);
  await pressButton("Save screen");
}

function getRunButton() {
  return screen.getByRole("button", { name: /^Run/ });
}

let api;
beforeEach(async () => {
  api = await launchApp("/screener");
});

describe("the builder", () => {
  test("acceptance 7: AND returns stocks with 3 buying days and a score of at least 70", async () => {
    await addCondition("Minimum strength score");

    await pressButton(/^Run/);

    const details = await Promise.all(listRowCodes().map((code) => api.getStockDetail(code)));
    expect(details).not.toEqual([]);
    expect(details.filter(({ stock }) => stock.streakDays.FOREIGN < 3 || stock.score < 70)).toEqual([]);
  });

  test("acceptance 7: OR returns a superset", async () => {
    await addCondition("Minimum strength score");
    await pressButton(/^Run/);
    const andCodes = listRowCodes();
    await pressButton("Back");

    await selectOption("Match any (OR)");
    await pressButton(/^Run/);

    expect(listRowCodes()).toEqual(expect.arrayContaining(andCodes));
    expect(listRowCodes().length).toBeGreaterThan(andCodes.length);
  });

  test("acceptance 8: n above m shows an inline error and disables Run", async () => {
    await enterSixOfFourDays();

    expect(screen.getByRole("alert")).toHaveTextContent("N cannot be greater than M.");
    expect(getRunButton()).toBeDisabled();
  });

  test("editing m revalidates n", async () => {
    await enterSixOfFourDays();

    await enterText("Out of (M)", "6");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("a full-width ３ is the number 3", async () => {
    await enterText("Days (N)", "３");

    await pressButton(/^Run/);

    expect(screen.getAllByText("Foreign buying 3 days")[0]).toBeVisible();
  });

  test("1,000 is the number 1000", async () => {
    await changeConditionType("Cumulative net buy amount");
    await enterText("At least (NT$ million)", "1,000");

    await pressButton(/^Run/);

    expect(screen.getAllByText("Foreign 5-day net ≥ NT$1.00B")[0]).toBeVisible();
  });

  test("Run shows the live match count", async () => {
    await changeConditionType("Minimum strength score");

    await enterText("Score", "0");

    expect(getRunButton()).toHaveTextContent("Run (28 stocks)");
  });

  test("a screen has at most 10 conditions", async () => {
    for (let count = 1; count < 10; count += 1) await addCondition("All three groups buying");

    expect(screen.queryByRole("button", { name: "Add condition" })).toBeNull();
  });

  test("Undo restores what a preset replaced", async () => {
    await enterText("Days (N)", "17");
    await pressButton("Foreign turns buyer");

    await pressButton("Undo");

    expect(screen.getByLabelText("Days (N)")).toHaveDisplayValue("17");
  });

  test("conditions that Undo restored can be restored again", async () => {
    await enterText("Days (N)", "17");
    await pressButton("Foreign turns buyer");
    await pressButton("Undo");
    await pressButton("Foreign turns buyer");

    await pressButton("Undo");

    expect(screen.getByLabelText("Days (N)")).toHaveDisplayValue("17");
  });
});

describe("results", () => {
  test("can be exported", async () => {
    await pressButton(/^Run/);

    await pressButton("Export CSV");

    expect(shareAsync.mock.lastCall[0]).toMatch(/lotwise-screen-2026-12-09\.csv$/);
  });

  test("open a backtest of three horizons", async () => {
    await pressButton(/^Run/);

    await pressButton("Backtest");

    expect(screen.getAllByRole("heading", { name: /^Held (5|10|20) trading days$/ })).toHaveLength(3);
  });

  test("a horizon under 30 signals says that there are too few", async () => {
    await changeConditionType("Minimum strength score");
    await enterText("Score", "0");
    await pressButton(/^Run/);

    await pressButton("Backtest");

    // Scores start on day 20 of 35, which leaves no room for the 20-day horizon.
    expect(screen.getAllByText(/^Too few signals/)).toHaveLength(1);
  });
});

describe("saved screens", () => {
  test("survive an offline relaunch, with their match count", async () => {
    await saveScreen("  Streaks ");

    await relaunchApp("/screener", createFailingApi());

    expect(screen.getByRole("button", { name: "Streaks" })).toHaveTextContent(/7 stocks$/);
  });

  test.each([" ", "x".repeat(41)])("reject the name %j", async (name) => {
    await saveScreen(name);

    expect(screen.getByRole("alert")).toHaveTextContent("Enter a name of 1 to 40 characters.");
  });

  test("keep the typed name when the write fails", async () => {
    androidStorage.rejectsWrite = () => true;

    await saveScreen("Streaks");

    expect(screen.getByRole("alert")).toHaveTextContent("The screen could not be saved.");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Streaks");
  });

  test("can be edited in place", async () => {
    await saveScreen("Streaks");
    await pressButton("Actions for Streaks");
    await pressButton(/Edit conditions/);

    await enterText("Days (N)", "5");
    await saveScreen();

    expect(screen.getByRole("button", { name: /^Streaks/ })).toHaveTextContent(/Foreign buying 5 days/);
  });

  test("can be renamed", async () => {
    await saveScreen("Streaks");
    await pressButton("Actions for Streaks");
    await pressButton(/Rename/);

    await enterText("Name", "100% 連買");
    await pressButton("Save screen");

    expect(screen.getByRole("button", { name: /^Actions for/ })).toHaveAccessibleName("Actions for 100% 連買");
  });

  test("can be deleted", async () => {
    await saveScreen("Streaks");
    await pressButton("Actions for Streaks");

    await pressButton(/Delete/);

    expect(screen.queryByText("Streaks")).toBeNull();
  });
});
