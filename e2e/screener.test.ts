import { expect } from "vitest";
import { listRowCodes, test } from "./support/appTest";

test("a screen is built, saved, reopened after a reload and backtested", async ({ page }) => {
  const tapButton = (name) => page.getByRole("button", { name, exact: true }).tap();
  await page.goto("/screener");

  await tapButton("Condition");
  await page.getByRole("radio", { name: "Net / shares" }).tap();
  await page.getByLabel("Minimum (%)").pressSequentially("0.2");
  await tapButton("Save");
  await page.getByLabel("Name").fill("Heavy buying");
  await tapButton("Save screen");
  await page.getByText("Saved Heavy buying").waitFor();

  await page.reload();
  await page.getByTestId("saved-screen").tap();
  await expect.poll(() => listRowCodes(page)).toEqual(["1301", "006208", "8069"]);

  await tapButton("Backtest");
  await page.getByRole("heading", { name: "Backtest: Heavy buying" }).waitFor();
  await page.getByRole("radio", { name: "Hold 5d" }).tap();
  await expect.poll(() => page.getByTestId("verdict").innerText()).toMatch(/^Too little evidence to judge/);
});
