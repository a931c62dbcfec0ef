import { expect, test } from "vitest";
import { listEventLines, listSummaryLines } from "./dailySummary";

const MILLION = 1_000_000;
const HIGH_SCORE = { kind: "HIGH_SCORE", score: 88 };
const LIMIT_UP = { kind: "PRICE_LIMIT", limit: "UP" };

/** Trades NT$1,000 million a day at NT$100, so NT$10 million is 1% of its traded value. */
function buildRow(code, fields) {
  return {
    code,
    close: 100,
    averageTradedValue: 1000 * MILLION,
    reasons: [],
    notes: [],
    upcomingEvents: [],
    ...fields,
  };
}

function buildFlow(kind, group, millions, tradedValuePct = Math.abs(millions) / 10) {
  return { kind, group, netAmount: millions * MILLION, tradedValuePct };
}

function buildStreak(group, streakDays, millions) {
  return { kind: "STREAK", group, streakDays, netAmount: millions * MILLION };
}

function listLineCodes(rows) {
  return listSummaryLines(rows).map(({ row }) => row.code);
}

function buildLine(fields) {
  return listSummaryLines([buildRow("2330", fields)])[0];
}

test("a row without a reason or a note has no line", () => {
  expect(listLineCodes([buildRow("1101"), buildRow("1102", { notes: [LIMIT_UP] })])).toEqual(["1102"]);
});

test("flows are ordered by their share of the stock's own traded value, not by amount", () => {
  const rows = [
    buildRow("2330", { reasons: [buildFlow("REVERSAL", "TRUST", 320, 0.3)] }),
    buildRow("3231", { reasons: [buildFlow("REVERSAL", "FOREIGN", -100, 23)] }),
  ];

  expect(listLineCodes(rows)).toEqual(["3231", "2330"]);
});

test("a limit move is first, and a flow under NT$10 million is after a high score", () => {
  const rows = [
    buildRow("1101", { reasons: [buildFlow("SPIKE", "DEALER", 9, 90)] }),
    buildRow("1102", { reasons: [HIGH_SCORE] }),
    buildRow("1103", { reasons: [buildFlow("SPIKE", "FOREIGN", -2950)] }),
    buildRow("1104", { notes: [LIMIT_UP] }),
  ];

  expect(listLineCodes(rows)).toEqual(["1104", "1103", "1102", "1101"]);
});

test.each([
  ["streak", buildStreak("FOREIGN", -5, -500)],
  ["margin surge", { kind: "MARGIN_SURGE", changeShares: 5 * MILLION }],
])("a %s of NT$500 million in five days ranks as a flow of NT$100 million", (_name, note) => {
  const rows = [
    buildRow("1101", { reasons: [buildFlow("SPIKE", "TRUST", 99)] }),
    buildRow("1102", { notes: [note] }),
    buildRow("1103", { reasons: [buildFlow("SPIKE", "TRUST", 101)] }),
  ];

  expect(listLineCodes(rows)).toEqual(["1103", "1102", "1101"]);
});

test("a dealer streak is last at any amount", () => {
  const rows = [
    buildRow("0056", { notes: [buildStreak("DEALER", -30, -43_000)] }),
    buildRow("1101", { reasons: [buildFlow("SPIKE", "TRUST", 1)] }),
  ];

  expect(listLineCodes(rows)).toEqual(["1101", "0056"]);
});

test("a headline has the limit move and both sides of opposite trades", () => {
  const reasons = [
    buildFlow("SPIKE", "FOREIGN", -470),
    buildFlow("REVERSAL", "FOREIGN", -470),
    buildFlow("SPIKE", "TRUST", 435),
    buildFlow("REVERSAL", "DEALER", -120),
  ];

  expect(buildLine({ reasons, notes: [LIMIT_UP] }).headlineFacts).toMatchObject([
    { kind: "PRICE_LIMIT" },
    { kind: "SPIKE", group: "FOREIGN" },
    { kind: "SPIKE", group: "TRUST" },
  ]);
});

test("a headline keeps the marker's reason although two notes are more significant", () => {
  const notes = [buildStreak("FOREIGN", -5, -5000), buildStreak("TRUST", 5, 4000)];

  expect(buildLine({ reasons: [buildFlow("REVERSAL", "DEALER", 50)], notes }).headlineFacts).toMatchObject([
    { kind: "STREAK", group: "FOREIGN" },
    { kind: "REVERSAL" },
  ]);
});

test.each([
  [9_999_999, true],
  [10_000_000, false],
])("a high score at an average traded value of %i has isThinlyTraded %s", (averageTradedValue, expected) => {
  expect(buildLine({ reasons: [HIGH_SCORE], averageTradedValue }).isThinlyTraded).toBe(expected);
});

test("the events of all rows are in date order", () => {
  const rows = [
    buildRow("2330", { upcomingEvents: [{ kind: "EX_DIVIDEND", date: "2026-12-10" }] }),
    buildRow("3653", { upcomingEvents: [{ kind: "DISPOSITION_END", date: "2026-12-09" }] }),
  ];

  expect(listEventLines(rows).map(({ row }) => row.code)).toEqual(["3653", "2330"]);
});
