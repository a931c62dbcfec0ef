import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { androidStorage } from "./support/androidStorage";
import {
  createFailingApi,
  enterText,
  flushUpdates,
  launchApp,
  listRowCodes,
  pressButton,
  relaunchApp,
  selectOption,
} from "./support/launchApp";

const SAVED_SCREENS_KEY = "user/saved-screens/v1";

async function addCondition(name) {
  await pressButton("Condition");
  await selectOption(name);
}

async function changeCondition(name) {
  await pressButton("Net buying streak");
  await selectOption(name);
}

async function saveScreen(name, buttonName = "Save screen") {
  await pressButton("Save");
  await enterText("Name", name);
  await pressButton(buttonName);
}

async function selectScreenAction(screenName, actionName) {
  await pressButton(`Actions for ${screenName}`);
  await pressButton(actionName);
}

function getRunButton() {
  return screen.getByRole("button", { name: /^Run/ });
}

function buildSavedScreen(name, conditions = [{ type: "CONSEC_BUY", group: "FOREIGN", n: 8 }]) {
  return { logic: "AND", conditions, id: `id-${name}`, name, updatedAt: "2026-12-01T00:00:00.000Z" };
}

async function launchWithScreens(...screens) {
  androidStorage.entries.set(SAVED_SCREENS_KEY, JSON.stringify(screens));
  await launchApp("/screener");
}

function readSavedScreens() {
  return JSON.parse(androidStorage.entries.get(SAVED_SCREENS_KEY));
}

function listSavedStreaks() {
  return readSavedScreens().map(({ name, conditions }) => [name, conditions[0].n]);
}

describe("the builder", () => {
  beforeEach(() => launchApp("/screener"));

  test("AND returns the stocks with both 3 buying days and a score of at least 70", async () => {
    await addCondition("Strength score");

    await pressButton(/^Run/);

    expect(listRowCodes()).toEqual(["006208", "1303", "1301"]);
  });

  test("OR also returns the stocks that meet only one condition", async () => {
    await addCondition("Strength score");

    await selectOption("Any (OR)");
    await pressButton(/^Run/);

    expect(listRowCodes()).toEqual(["2002", "006208", "1303", "8069", "1301", "7889", "009805"]);
  });

  test("the market and type filters narrow the count on Run", async () => {
    await pressButton(/^Market:/);
    await selectOption("Listed");
    await pressButton(/^Security type:/);
    await selectOption("ETFs");

    expect(getRunButton()).toHaveTextContent("Run (2 stocks)");
  });

  test("6 buying days out of 4 shows an inline error and disables Run until the period is corrected", async () => {
    await changeCondition("Buying N of M days");
    await enterText("Days (N)", "6");
    await enterText("Out of (M)", "4");

    expect(screen.getByRole("alert")).toHaveTextContent("The buying days cannot exceed the days of the period.");
    expect(getRunButton()).toBeDisabled();

    await enterText("Out of (M)", "6");

    expect(screen.queryByRole("alert")).toBeNull();
    expect(getRunButton()).toBeEnabled();
  });

  test.each([
    ["", "", "Enter a minimum, a maximum or both."],
    ["5", "2", "The minimum cannot exceed the maximum."],
    ["1", "abc", "Enter only a number, such as 0.5."],
  ])("the bounds %j and %j show an inline error and disable Run", async (min, max, expectedMessage) => {
    await addCondition("Return");

    await enterText("Minimum (%)", min);
    await enterText("Maximum (%)", max);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(getRunButton()).toBeDisabled();
  });

  test("a negative full-width bound is read as a number", async () => {
    await changeCondition("Return");

    await enterText("Maximum (%)", "－２");
    await pressButton("Run (4 stocks)");

    expect(screen.getByText("5-day return at most −2%")).toBeVisible();
  });

  test("a metric that can be negative has a keypad with a minus key", async () => {
    await changeCondition("Return");

    const expectedKeyboard = { ios: "numbers-and-punctuation", android: "numeric" }[Platform.OS];
    expect(screen.getByLabelText("Minimum (%)")).toHaveProp("keyboardType", expectedKeyboard);
  });

  test("an amount is shown in the unit in which it was typed", async () => {
    await changeCondition("Net buy amount");

    await enterText("Amount (NT$M)", "1,000");
    await pressButton(/^Run/);

    expect(screen.getByText("Foreign 5-day net buying of at least 1,000M")).toBeVisible();
  });

  test("a stepper continues from the typed number", async () => {
    await changeCondition("Strength score");
    await enterText("Score", "73");

    await pressButton("Increase Score");

    expect(screen.getByLabelText("Score")).toHaveDisplayValue("75");
  });

  test("a double tap in the picker adds one condition", async () => {
    await pressButton("Condition");
    const option = screen.getByRole("radio", { name: "All three groups buy" });

    act(() => {
      fireEvent.press(option);
      fireEvent.press(option);
    });
    await flushUpdates();

    expect(screen.getAllByTestId("condition-card")).toHaveLength(2);
  });

  test("a double tap removes one condition", async () => {
    await pressButton("New high on volume");

    await pressButton("Remove condition 1");
    await pressButton("Remove condition 1");

    expect(screen.getAllByTestId("condition-card")).toHaveLength(2);
  });

  test("removing a condition keeps the values of the next one", async () => {
    await addCondition("Return");
    await enterText("Maximum (%)", "-2");

    await pressButton("Remove condition 1");

    expect(screen.getByLabelText("Maximum (%)")).toHaveDisplayValue("-2");
    expect(getRunButton()).toHaveTextContent("Run (4 stocks)");
  });

  test("a preset is selected and explained until a value changes", async () => {
    await pressButton("Trust accumulation");

    expect(screen.getByRole("button", { name: "Trust accumulation" })).toBeSelected();
    expect(screen.getByText("Trusts keep buying, heavily for the company's size.")).toBeVisible();

    await enterText("Minimum (%)", "1");

    expect(screen.getByRole("button", { name: "Trust accumulation" })).not.toBeSelected();
  });

  test("Undo restores the conditions each time that a preset replaces them", async () => {
    await enterText("Days (N)", "17");
    await pressButton("Trust accumulation");
    await pressButton("Undo");
    await pressButton("Foreign turns buyer");

    await pressButton("Undo");

    expect(screen.getByLabelText("Days (N)")).toHaveDisplayValue("17");
  });
});

describe("saved screens", () => {
  test("show their count, entries and exits after an offline relaunch", async () => {
    await launchApp("/screener");
    await saveScreen("  Streaks ");

    await relaunchApp("/screener", createFailingApi());

    expect(screen.getByTestId("saved-screen")).toHaveTextContent("StreaksNew 1Exited 07 stocks");
  });

  test.each([" ", "x".repeat(41)])("reject the name %j", async (name) => {
    await launchApp("/screener");

    await saveScreen(name);

    expect(screen.getByRole("alert")).toHaveTextContent("Enter a name of 1 to 40 characters.");
  });

  test("keep the typed name when the write fails", async () => {
    await launchApp("/screener");
    androidStorage.rejectsWrite = () => true;

    await saveScreen("Streaks");

    expect(screen.getByRole("alert")).toHaveTextContent("The screen could not be saved.");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Streaks");
  });

  test("keep their name and identity through two edits in a row", async () => {
    await launchWithScreens(buildSavedScreen("甲"));
    await selectScreenAction("甲", "Edit conditions");

    for (const days of ["5", "6"]) {
      await enterText("Days (N)", days);
      await pressButton("Save");
      await pressButton("Save changes");
    }

    expect(listSavedStreaks()).toEqual([["甲", 6]]);
  });

  test("keep the original when an edit is saved as a new screen", async () => {
    await launchWithScreens(buildSavedScreen("丙"));
    await selectScreenAction("丙", "Edit conditions");
    await enterText("Days (N)", "5");

    await saveScreen("丁", "Save as a new screen");

    expect(listSavedStreaks()).toEqual([
      ["丙", 8],
      ["丁", 5],
    ]);
  });

  test("are replaced under a name in use, with Undo", async () => {
    await launchWithScreens(buildSavedScreen("甲"));

    await saveScreen("甲", "Replace 甲");
    expect(listSavedStreaks()).toEqual([["甲", 3]]);

    await pressButton("Undo");
    expect(listSavedStreaks()).toEqual([["甲", 8]]);
  });

  test("leave the builder's earlier values after Cancel", async () => {
    await launchWithScreens(buildSavedScreen("甲"));
    await enterText("Days (N)", "17");
    await selectScreenAction("甲", "Edit conditions");
    await enterText("Days (N)", "5");

    await pressButton("Cancel");

    expect(screen.getByLabelText("Days (N)")).toHaveDisplayValue("17");
  });

  test("can be renamed", async () => {
    await launchWithScreens(buildSavedScreen("甲"));
    await selectScreenAction("甲", "Rename");

    await enterText("Name", "100% 連買");
    await pressButton("Save changes");

    expect(listSavedStreaks()).toEqual([["100% 連買", 8]]);
  });

  test("cannot be renamed to a name in use", async () => {
    await launchWithScreens(buildSavedScreen("甲"), buildSavedScreen("Streaks"));
    await selectScreenAction("甲", "Rename");

    await enterText("Name", "streaks ");

    expect(screen.getByRole("alert")).toHaveTextContent("Another saved screen has this name.");
    expect(screen.getByRole("button", { name: "Save changes" })).toBeDisabled();
  });

  test("can be deleted", async () => {
    await launchWithScreens(buildSavedScreen("甲"), buildSavedScreen("乙"));

    await selectScreenAction("甲", "Delete");

    expect(listSavedStreaks()).toEqual([["乙", 8]]);
  });
});

describe("a stored screen without filters and with one condition of each type other than METRIC", () => {
  const conditions = [
    { type: "CONSEC_BUY", group: "TRUST", n: 4 },
    { type: "CONSEC_SELL", group: "DEALER", n: 20 },
    { type: "N_OF_M_BUY", group: "ALL", n: 7, m: 10 },
    { type: "SELL_TO_BUY", group: "FOREIGN" },
    { type: "BUY_TO_SELL", group: "TRUST" },
    { type: "FOREIGN_AND_TRUST" },
    { type: "FOREIGN_AND_TRUST_SELL" },
    { type: "ALL_THREE" },
    { type: "CUM_AMOUNT", group: "ALL", amount: 1_234_567, days: 10 },
    { type: "MIN_SCORE", score: 73 },
  ];

  beforeEach(async () => {
    await launchWithScreens({ ...buildSavedScreen("甲", conditions), logic: "OR" });
    await selectScreenAction("甲", "Edit conditions");
  });

  test("is unchanged after it is opened and saved", async () => {
    await pressButton("Save");
    await pressButton("Save changes");

    expect(readSavedScreens()).toEqual([expect.objectContaining({ id: "id-甲", logic: "OR", conditions })]);
  });

  test("accepts no eleventh condition", () => {
    expect(screen.getByRole("button", { name: "Condition" })).toBeDisabled();
  });
});
