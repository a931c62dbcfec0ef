import { expect } from "vitest";
import { dragWithTouch, listRowCodes, test } from "./support/appTest";

test.beforeEach(async ({ page }) => {
  await page.goto("/search?mode=add");
  for (const code of ["2330", "1301", "2412"]) {
    await page.getByRole("textbox").fill(code);
    await page.getByTestId(`stock-row-${code}`).tap();
    await page.getByRole("button", { name: /^Remove/ }).waitFor();
  }
  await page.goto("/watchlist");
  await page.getByTestId("daily-summary").waitFor();
});

test("a swipe deletes a stock", async ({ page }) => {
  await dragWithTouch(page.getByTestId("stock-row-1301"), { deltaX: -180 });

  await expect.poll(() => listRowCodes(page)).toEqual(["2330", "2412"]);
});

test("a long press and a drag reorder the list for good", async ({ page }) => {
  await dragWithTouch(page.getByTestId("stock-row-2330"), { holdMs: 1000, deltaY: 230 });
  await page.waitForFunction(() => JSON.parse(localStorage.getItem("user/watchlist/v1"))[0].code !== "2330");

  await page.reload();

  await expect.poll(() => listRowCodes(page)).toEqual(["1301", "2412", "2330"]);
});
