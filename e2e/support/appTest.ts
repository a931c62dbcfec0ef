import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import fastifyStatic from "@fastify/static";
import { test as serverTest } from "@lotwise/dev/server/testing/serverTest";
import { fastify } from "fastify";
import { chromium } from "playwright-core";
import { API_PORT, WEB_APP_DIRECTORY } from "./exportWebApp";

function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap((directory) =>
    ["chromium", "chromium-browser", "google-chrome"].map((name) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return executablePath;
}

/** `page` shows the app at phone size, against the real API, pipeline and database. */
export const test = serverTest.extend({
  server: async ({ runServer }, provide) => {
    await provide(await runServer({ historyDays: 22 }));
  },
  page: async ({ server }, provide) => {
    await server.app.listen({ host: "127.0.0.1", port: API_PORT });
    const webServer = fastify().register(fastifyStatic, { root: WEB_APP_DIRECTORY });
    webServer.setNotFoundHandler((_request, reply) => reply.sendFile("index.html"));
    const baseURL = await webServer.listen({ host: "127.0.0.1", port: 0 });
    const browser = await chromium.launch({ executablePath: findChromium() });
    await provide(
      await browser.newPage({
        baseURL,
        viewport: { width: 390, height: 844 },
        locale: "en-US",
        hasTouch: true,
        isMobile: true,
      }),
    );
    await browser.close();
    await webServer.close();
  },
});

/** The codes of the visible rows, from top to bottom. */
export function listRowCodes(page) {
  return page
    .getByRole("button")
    .and(page.getByTestId(/^stock-row-/))
    .evaluateAll((rows) =>
      rows
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map((row) => row.dataset.testid.replace("stock-row-", "")),
    );
}

/** Touches the center of `locator`, holds for `holdMs`, moves by `deltaX` and `deltaY`, and lifts. */
export async function dragWithTouch(locator, { deltaX = 0, deltaY = 0, holdMs = 0 }) {
  const STEP_COUNT = 20;
  const page = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const getPoint = (progress) => ({ x: x + width / 2 + deltaX * progress, y: y + height / 2 + deltaY * progress });
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [getPoint(0)] });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [getPoint(step / STEP_COUNT)] });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
