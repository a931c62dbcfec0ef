import { createFakeApi } from "@lotwise/dev/fakeApi";
import Constants from "expo-constants";
import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import appJson from "../app.json";
import { animateSheetExit } from "./support/bottomSheet";
import { launchApp, pressButton, selectOption } from "./support/launchApp";

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: {} },
}));

test("the system's Back opens Rankings after a launch by deep link", async () => {
  await launchApp("/stock/2330");

  act(() => router.back());

  expect(screen).toHavePathname("/");
});

test("the router's sitemap does not exist", async () => {
  // The config plugin copies its options to `extra.router`.
  const [, routerOptions] = appJson.expo.plugins.find(([name]) => name === "expo-router");
  Constants.expoConfig = { extra: { router: routerOptions } };

  await launchApp("/_sitemap");

  expect(screen.getByText("This page does not exist.")).toBeVisible();
});

test("a sheet that closes after a choice plays its exit animation", async () => {
  await launchApp("/settings");
  await pressButton(/Theme/);

  await selectOption("Dark");

  expect(animateSheetExit).toHaveBeenCalledTimes(1);
});

test("a render error shows the error screen", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();

  await launchApp("/", { ...createFakeApi(), getMeta: async () => ({ lastDataDate: 20261209 }) });

  expect(screen.getByText("Something went wrong.")).toBeVisible();
  consoleError.mockRestore();
});
