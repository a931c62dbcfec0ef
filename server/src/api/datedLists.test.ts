import { buildTestHistory, repeatValue } from "@lotwise/core/testing";
import { expect, test } from "vitest";
import { buildPublication, createTestApp } from "./testing/testApp";

const DATED_PATHS = ["/v1/snapshot", "/v1/rankings", "/v1/lending", "/v1/market"];

const history = buildTestHistory([{ foreign: [...repeatValue(10, 57), 1000, 2000, 3000], netSold: [100, 200, 300] }], {
  dayCount: 60,
});
const { getJson } = await createTestApp({ publication: await buildPublication(history, { edition: "PRELIMINARY" }) });

test.each(DATED_PATHS)("%s answers as of the 20th latest trading day", async (path) => {
  expect(await getJson(`${path}?date=2026-11-12`)).toMatchObject({ dataDate: "2026-11-12", publicationId: "abc" });
});

test.each([
  ["2026-12-07", 1000],
  ["2026-12-08", 2000],
  ["2026-12-09", 3000],
])("the ranking of %s has that day's net of %d shares", async (date, netShares) => {
  expect((await getJson(`/v1/rankings?date=${date}`)).rows).toMatchObject([{ netShares }]);
});

test("a dated lending list has that day's figures", async () => {
  expect((await getJson("/v1/lending?date=2026-12-07")).rows).toMatchObject([{ net1d: 100 }]);
});

test("a past day's snapshot is final while the latest day's is preliminary", async () => {
  const snapshots = [await getJson("/v1/snapshot?date=2026-12-08"), await getJson("/v1/snapshot?date=2026-12-09")];

  expect(snapshots.map(({ edition }) => edition)).toEqual(["FINAL", "PRELIMINARY"]);
});

test.each([
  [20, 6170],
  [60, 6570],
])("a period of %d days sums to %d shares", async (period, netShares) => {
  expect((await getJson(`/v1/rankings?period=${period}`)).rows).toMatchObject([{ netShares }]);
});

test.each([
  ["/v1/snapshot", "the 21st latest trading day", "2026-11-11"],
  ["/v1/rankings", "a Sunday", "2026-12-06"],
  ["/v1/lending", "the next trading day", "2026-12-10"],
  ["/v1/market", "a day before the history", "2020-01-02"],
])("%s of %s gives a 400 that names the range", async (path, _day, date) => {
  expect(await getJson(`${path}?date=${date}`)).toMatchObject({
    statusCode: 400,
    message: `querystring/date Expected a trading day from 2026-11-12 to 2026-12-09, received ${date}`,
  });
});

test("a new publication replaces a past day's snapshot", async () => {
  const app = await createTestApp();
  await app.getJson("/v1/rankings?date=2026-12-07");

  const revisedHistory = buildTestHistory([{ foreign: [7000, 0, 0] }]);
  app.market.publication = await buildPublication(revisedHistory, { publicationId: "next" });

  expect((await app.getJson("/v1/rankings?date=2026-12-07")).rows).toMatchObject([{ netShares: 7000 }]);
});
