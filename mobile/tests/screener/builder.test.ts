import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { enterText, flushUpdates, launchApp, listRowCodes, pressButton, selectOption } from "../support/launchApp";

async function addCondition(name) {
  await pressButton("Condition");
  await selectOption(name);
}

async function changeCondition(name) {
  await pressButton("Net buying streak");
  await selectOption(name);
}

function getRunButton() {
  return screen.getByRole("button", { name: /^Run/ });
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

  test("a typed amount is converted when the language changes", async () => {
    await changeCondition("Net buy amount");
    await enterText("Amount (NT$M)", "250");

    await pressButton("Settings");
    await pressButton(/Language/);
    await selectOption("繁體中文");
    await pressButton("返回");

    expect(screen.getByLabelText("金額（億）")).toHaveDisplayValue("2.5");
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

  test("a condition that moves up does not inherit the removed one's bound", async () => {
    await pressButton("Margin up, institutions out");

    await pressButton("Remove condition 1");

    expect(screen.getByLabelText("Minimum (%)")).toHaveDisplayValue("");
    expect(getRunButton()).toBeEnabled();
  });

  test("a preset inherits no bound from the previous one", async () => {
    await pressButton("Trust accumulation");

    await pressButton("Margin up, institutions out");

    expect(screen.getByRole("button", { name: "Margin up, institutions out" })).toBeSelected();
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
