import { expect } from "vitest";
import { dragWithTouch, listRowCodes, test } from "./support/appTest";

function getCandleChart(page) {
  return page.getByRole("slider", { name: /^Candlestick chart/ });
}

test("a horizontal drag on the chart moves the crosshair, and a vertical one scrolls", async ({ page }) => {
  await page.goto("/stock/2330");
  const chart = getCandleChart(page);

  await dragWithTouch(chart, { deltaX: -190 });

  await expect.poll(() => page.getByTestId("price-readout").textContent()).toMatch(/^11\/10/);
  await expect.poll(async () => (await chart.getByTestId("crosshair").boundingBox()).x).toBeLessThan(30);

  await dragWithTouch(chart, { deltaY: -300 });

  await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(0);
});

test("Next follows the ranking, and Back returns to the ranking's scroll position", async ({ page }) => {
  await page.goto("/");
  await expect.poll(() => listRowCodes(page)).not.toHaveLength(0);
  const codes = await listRowCodes(page);
  const row = page.getByTestId(`stock-row-${codes[4]}`);
  await row.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await row.tap({ trial: true });
  const { y } = await row.boundingBox();
  await row.tap();

  await page.getByRole("button", { name: "Next stock" }).tap();

  await expect.poll(() => new URL(page.url()).pathname).toBe(`/stock/${codes[5]}`);

  await page.getByRole("button", { name: "Back", exact: true }).tap();

  await expect.poll(async () => (await row.boundingBox())?.y).toBe(y);
});
