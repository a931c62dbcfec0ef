import { screen } from "expo-router/testing-library";
import { getRow, launchApp, pressButton, relaunchApp, selectOption } from "./support/launchApp";

async function changeSetting(name, option) {
  await launchApp("/settings");
  await pressButton(name);
  await selectOption(option);
  await relaunchApp("/");
}

test("the language setting overrides the device's", async () => {
  await changeSetting(/Language/, "繁體中文");

  expect(screen.getByText("2026/12/09（三） · 完整數據")).toBeVisible();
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
  expect(screen.getByText(/^[1-9]\d KB$/)).toBeVisible();

  await pressButton(/Clear cache/);
  await pressButton("Clear");

  expect(screen.getByText("0 KB")).toBeVisible();
});
