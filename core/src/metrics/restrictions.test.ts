import { expect, test } from "vitest";
import { buildTestSnapshot } from "../testing";

function getRestriction(records) {
  return buildTestSnapshot([{}], { dayCount: 2, ...records }).stocks[0].restriction;
}

function buildDisposition(announcedDate, startDate, endDate) {
  return { code: "2330", announcedDate, startDate, endDate };
}

test.each([
  ["2026-12-09", "2026-12-10", "2026-12-18", "DISPOSITION"],
  ["2026-11-25", "2026-11-26", "2026-12-09", "DISPOSITION"],
  ["2026-11-24", "2026-11-25", "2026-12-08", undefined],
  ["2026-12-10", "2026-12-11", "2026-12-24", undefined],
])("on 2026-12-09 a disposition announced %s for %s to %s gives %s", (announcedDate, startDate, endDate, expected) => {
  expect(getRestriction({ dispositions: [buildDisposition(announcedDate, startDate, endDate)] })?.kind).toBe(expected);
});

test("of overlapping dispositions, the one that ends last applies", () => {
  const dispositions = [
    buildDisposition("2026-12-01", "2026-12-02", "2026-12-22"),
    buildDisposition("2026-12-07", "2026-12-08", "2026-12-14"),
  ];

  expect(getRestriction({ dispositions })).toEqual({
    kind: "DISPOSITION",
    startDate: "2026-12-02",
    endDate: "2026-12-22",
  });
});

test.each([
  ["2026-12-09", { kind: "ATTENTION", startDate: "2026-12-09", endDate: "2026-12-09" }],
  ["2026-12-08", null],
])("on 2026-12-09 an attention notice of %s gives %j", (date, expected) => {
  expect(getRestriction({ attentions: [{ code: "2330", date }] })).toEqual(expected);
});

test("a disposition takes precedence over an attention notice", () => {
  const dispositions = [buildDisposition("2026-12-09", "2026-12-10", "2026-12-18")];

  expect(getRestriction({ dispositions, attentions: [{ code: "2330", date: "2026-12-09" }] }).kind).toBe("DISPOSITION");
});
