import { MarketApiError } from "@lotwise/core";
import { createFakeApi } from "@lotwise/dev/fakeApi";
import { screen } from "expo-router/testing-library";
import {
  getRow,
  launchApp,
  openRoute,
  overrideMeta,
  pressButton,
  relaunchApp,
  selectOption,
} from "./support/launchApp";

async function changeSetting(name, option) {
  await launchApp("/settings");
  await pressButton(name);
  await selectOption(option);
  await relaunchApp("/");
}

test("the language setting overrides the device's", async () => {
  await changeSetting(/Language/, "繁體中文");

  expect(screen.getByText("2026/12/09（三） · 盤後資料已到齊")).toBeVisible();
});

test("the theme setting overrides the device's", async () => {
  await changeSetting(/Theme/, "Dark");

  expect(screen.getByRole("heading", { name: "Rankings" })).toHaveStyle({ color: "#F9FAFB" });
});

test("the compact unit applies to rankings", async () => {
  await changeSetting(/Amount unit/, "Compact (M, B)");

  expect(getRow("2317")).toHaveTextContent(/\+\d\.\d\dB$/);
});

test("Clear cache brings the cache size to zero", async () => {
  await launchApp("/settings");
  expect(screen.getByText(/^[1-9]\d+ KB$/)).toBeVisible();

  await pressButton(/Clear cache/);
  await pressButton("Clear");

  expect(screen.getByText("0 KB")).toBeVisible();
});

describe("Data Status", () => {
  function createRejectingApi(kind) {
    return { ...createFakeApi(), getMeta: () => Promise.reject(new MarketApiError(kind, "Simulated")) };
  }

  function buildFailedReport(kind) {
    return { name: "REPORT", kind, market: "LISTED", status: "ERROR", dataDate: "2026-12-09", message: null };
  }

  test.each([
    ["NETWORK", /^The server cannot be reached/],
    ["SERVER", /^The server has a problem; it is not your connection/],
    ["BUSY", /^The server is receiving too many requests/],
    ["MALFORMED", /^The app cannot read the server's answer/],
  ])("gives the cause of a %s failure", async (kind, expected) => {
    await launchApp("/settings", createRejectingApi(kind));

    expect(screen.getByText(expected)).toBeVisible();
  });

  test("an unreadable answer is not called offline", async () => {
    await launchApp();

    await relaunchApp("/settings", createRejectingApi("MALFORMED"));

    expect(screen.getByText("Could not update — data as of 2026/12/09")).toBeVisible();
  });

  test("a refused flow report is neither a closed market nor up to date", async () => {
    const pipeline = { status: "ERROR", reports: [buildFailedReport("flows")] };
    const api = overrideMeta(createFakeApi({ dataDate: "2026-12-08" }), { expectedDataDate: "2026-12-09", pipeline });
    await launchApp("/", api);
    expect(
      screen.getByText("Could not get the exchange's institutional flows for 12/09. Showing 12/08."),
    ).toBeVisible();

    await openRoute("/settings");

    expect(screen.getByText("Newer data could not be collected from the exchange")).toBeVisible();
  });

  test("names failed reports in an investor's words, including one of an unknown kind", async () => {
    const pipeline = { status: "DEGRADED", reports: ["borrowings", "warrants"].map(buildFailedReport) };

    await launchApp("/settings", overrideMeta(createFakeApi(), { pipeline }));

    expect(screen.getByText(/Could not read: borrowing balances, other data$/)).toBeVisible();
  });

  test("lists what the shown day lacks", async () => {
    await launchApp("/settings", createFakeApi({ missingReports: [{ kind: "borrowings" }] }));

    expect(screen.getByText("Missing: borrowing balances (12/09).")).toBeVisible();
  });
});
