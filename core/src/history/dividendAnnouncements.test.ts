import { expect, test } from "vitest";
import { buildDividend } from "../testing";
import { selectCurrentAnnouncements } from "./dividendAnnouncements";

function buildAnnouncement(announcedDate, exDate, fields = {}) {
  const announcedAt = `${announcedDate} 15:00:00`;
  return buildDividend(exDate, 5, { announcedAt, fiscalYear: 2026, fiscalPeriod: "H1", ...fields });
}

function listExDates(announcements) {
  return selectCurrentAnnouncements(announcements).map(({ exDate }) => exDate);
}

const ORIGINAL = buildAnnouncement("2026-11-20", "2026-12-17");

test("the latest announcement of an ex-date wins", () => {
  const correction = buildAnnouncement("2026-11-21", "2026-12-17", { cashDividend: 2 });

  expect(selectCurrentAnnouncements([correction, ORIGINAL])).toMatchObject([{ cashDividend: 2 }]);
});

test.each(["2026-12-22", "2026-12-10"])("an announcement that moves the ex-date to %s leaves one event", (exDate) => {
  expect(listExDates([ORIGINAL, buildAnnouncement("2026-12-01", exDate)])).toEqual([exDate]);
});

test("an announcement made after the ex-date is a further payment", () => {
  expect(listExDates([ORIGINAL, buildAnnouncement("2026-12-17", "2026-12-30")])).toEqual(["2026-12-17", "2026-12-30"]);
});

test("an announcement for another fiscal period is a further payment", () => {
  const other = buildAnnouncement("2026-12-01", "2026-12-22", { fiscalPeriod: "Q3" });

  expect(listExDates([ORIGINAL, other])).toEqual(["2026-12-17", "2026-12-22"]);
});

test("a stock dividend does not replace the cash of the same period", () => {
  const stockDividend = buildAnnouncement("2026-12-01", "2026-12-22", { cashDividend: 0, stockDividend: 1 });

  expect(listExDates([ORIGINAL, stockDividend])).toEqual(["2026-12-17", "2026-12-22"]);
});

test("moving the cash of a combined event leaves its stock dividend", () => {
  const announcements = [{ ...ORIGINAL, stockDividend: 1 }, buildAnnouncement("2026-12-01", "2026-12-22")];

  expect(selectCurrentAnnouncements(announcements)).toMatchObject([
    { exDate: "2026-12-17", cashDividend: 0, stockDividend: 1 },
    { exDate: "2026-12-22", cashDividend: 5, stockDividend: 0 },
  ]);
});
