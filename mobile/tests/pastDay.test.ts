import { createFakeApi } from "@lotwise/dev/fakeApi";
import { screen } from "expo-router/testing-library";
import {
  createFailingApi,
  getRow,
  launchApp,
  listRowCodes,
  pressButton,
  relaunchApp,
  returnToForeground,
  selectOption,
} from "./support/launchApp";

async function selectDay(name) {
  await pressButton(/^\w{3} 2026\//);
  await selectOption(name);
}

describe("a past day", () => {
  test("is one of the last 20 trading days", async () => {
    await launchApp();

    await pressButton(/^Wed 2026\/12\/09/);

    const dates = screen.getAllByRole("radio", { name: /2026/ }).map(({ props }) => props.accessibilityLabel);
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([20, "Thu 2026/11/12", "Wed 2026/12/09"]);
  });

  test("has its own ranking and closes under its own date", async () => {
    await launchApp();

    await selectDay("Tue 2026/12/08");

    expect(screen.getByText(/^Tue 2026\/12\/08 · /)).toBeVisible();
    expect(listRowCodes().slice(0, 3)).toEqual(["2002", "009805", "8069"]);
    expect(getRow("2002")).toHaveTextContent(/16\.20[+−]?\d\.\d\d%\+11,020/);
  });

  test("has a button that returns to the latest day", async () => {
    await launchApp();
    await selectDay("Tue 2026/12/08");

    await pressButton(/latest$/i);

    expect(screen.getByText("Wed 2026/12/09 · Final")).toBeVisible();
    expect(listRowCodes()[0]).toBe("009805");
  });

  test("is forgotten by a relaunch, even when a filter changed on it", async () => {
    await launchApp();
    await selectDay("Tue 2026/12/08");
    await selectOption("5D");

    await relaunchApp();

    expect(screen.getByText("Wed 2026/12/09 · Final")).toBeVisible();
  });

  test("is not shown after a new publication when the user chose the latest day", async () => {
    const api = await launchApp("/", createFakeApi({ dataDate: "2026-12-08" }));
    await selectDay("Tue 2026/12/08");

    api.publish({});
    await returnToForeground();

    expect(screen.getByText("Wed 2026/12/09 · Final")).toBeVisible();
  });

  test("opens offline when it is the previous day", async () => {
    await launchApp();
    await relaunchApp("/", createFailingApi());

    await selectDay("Tue 2026/12/08");

    expect(listRowCodes()[0]).toBe("2002");
  });

  test("shows an error and no other day's figures when it cannot be downloaded", async () => {
    const api = await launchApp();
    api.setFailureMode("network-error");

    await selectDay("Tue 2026/12/01");

    expect(screen.getByText("Could not load the data.")).toBeVisible();
    expect(listRowCodes()).toEqual([]);
    expect(screen.getByRole("button", { name: /^Listed · 1D/ })).toHaveTextContent(/Foreign—Trust—Dealer—/);
  });

  test("carries over to the Market screen", async () => {
    await launchApp();
    await selectDay("Tue 2026/12/08");

    await pressButton(/^Listed · 1D/);

    expect(screen).toHavePathname("/market");
    expect(screen.getByText(/^Tue 2026\/12\/08 · /)).toBeVisible();
  });
});
