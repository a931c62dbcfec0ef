import { screen } from "expo-router/testing-library";
import { androidStorage } from "../support/androidStorage";
import { createFailingApi, enterText, launchApp, pressButton, relaunchApp } from "../support/launchApp";

const SAVED_SCREENS_KEY = "user/saved-screens/v1";

async function saveScreen(name, buttonName = "Save screen") {
  await pressButton("Save");
  await enterText("Name", name);
  await pressButton(buttonName);
}

async function selectScreenAction(screenName, actionName) {
  await pressButton(`Actions for ${screenName}`);
  await pressButton(actionName);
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
