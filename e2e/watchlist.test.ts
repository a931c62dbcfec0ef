import { expect } from "vitest";
import { dragWithTouch, listRowCodes, test } from "./support/appTest";

function getRow(page, code) {
  return page.getByTestId("watchlist").getByTestId(`stock-row-${code}`);
}

test.beforeEach(async ({ page }) => {
  await page.goto("/watchlist");
  await page.getByRole("button", { name: "Import stocks" }).tap();
  await page.getByRole("textbox").fill("台積電、1301 2412.TW");
  await page.getByRole("button", { name: "Add 3 stocks" }).tap();
  await page.getByTestId("daily-summary").waitFor();
});

test("a swipe deletes a stock", async ({ page }) => {
  await dragWithTouch(getRow(page, "1301"), { deltaX: -180 });

  await expect.poll(() => listRowCodes(page)).toEqual(["2330", "2412"]);
});

test.for([2, 1.8])("a long press and a drag by %s row heights store the new order", async (rowCount, { page }) => {
  const row = getRow(page, "2330");
  const height = (await getRow(page, "1301").boundingBox()).y - (await row.boundingBox()).y;

  await dragWithTouch(row, { holdMs: 1000, deltaY: rowCount * height });

  await page.waitForFunction(() => JSON.parse(localStorage.getItem("user/watchlist/v2")).items[2].code === "2330");
  await expect.poll(() => listRowCodes(page)).toEqual(["1301", "2412", "2330"]);
});
