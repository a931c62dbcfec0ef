import { expect } from "vitest";
import { dragWithTouch, listRowCodes, test } from "./support/appTest";

async function listFirstCodes(page) {
  return (await listRowCodes(page)).slice(0, 3);
}

/** Chromium writes to a `.crswap` file, and the target stays empty until that write ends. */
function countCachedFiles(page) {
  return page.evaluate(async () => {
    let fileCount = 0;
    for await (const handle of (await navigator.storage.getDirectory()).values()) {
      if (!handle.name.endsWith(".crswap") && (await handle.getFile()).size > 0) fileCount += 1;
    }
    return fileCount;
  });
}

test("Rankings shows what the pipeline stored", async ({ page }) => {
  await page.goto("/");

  await expect.poll(() => listFirstCodes(page)).toEqual(["009805", "2002", "2317"]);
});

test("after one sync, screens never seen before work without the API", async ({ page, server }) => {
  const lendingCodes = (await server.getJson("/v1/lending?sort=net3d&limit=3")).rows.map(({ code }) => code);
  const { stock } = await server.getJson(`/v1/stocks/${lendingCodes[0]}`);
  const isBannerVisible = () => page.getByText("Offline — data as of 2026/12/09").last().isVisible();
  await page.goto("/");
  // A sync ends with the latest and the previous day on disk.
  await expect.poll(() => countCachedFiles(page)).toBe(2);
  await server.app.close();

  await page.reload();
  await expect.poll(() => listFirstCodes(page)).toEqual(["009805", "2002", "2317"]);
  await expect.poll(isBannerVisible).toBe(true);

  await page.getByRole("tab", { name: "Lending" }).tap();
  await page.getByRole("button", { name: /^Sort by/ }).tap();
  await page.getByRole("radio", { name: "3-day net selling" }).tap();
  await expect.poll(() => listFirstCodes(page)).toEqual(lendingCodes);
  await expect.poll(isBannerVisible).toBe(true);

  await page.getByRole("button", { name: stock.name }).tap();
  expect(await page.getByTestId("score").textContent()).toBe(String(stock.score));
  await expect.poll(isBannerVisible).toBe(true);
});

test("scrolling pins the current choice, and a tap on it returns to the controls", async ({ page }) => {
  await page.goto("/lending");
  const pinnedChoice = page.getByRole("button", { name: "Outstanding shares · High to low" });

  await dragWithTouch(page.getByTestId(/^stock-row-/).nth(6), { deltaY: -400 });
  await pinnedChoice.waitFor();
  await pinnedChoice.click();

  await expect.poll(() => pinnedChoice.count()).toBe(0);
});
