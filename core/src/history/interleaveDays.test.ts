import { expect, test } from "vitest";
import { buildTestHistory } from "../testing";
import { interleaveDays } from "./interleaveDays";
import { readSeries } from "./series";

const { securities, days } = buildTestHistory(
  [
    { code: "1101", close: [10, 11, 12] },
    { code: "1102", close: [21, 22], isQuoted: [false, true, true] },
  ],
  { dayCount: 3 },
);

test("interleaved days give the same series, also for a security that is listed later", () => {
  const closes = securities.map((security) => [...readSeries({ ...security, days: interleaveDays(days) }, "close")]);

  expect(closes).toEqual([
    [10, 11, 12],
    [NaN, 21, 22],
  ]);
});

test("adding a day to interleaved days equals interleaving all of them at once", () => {
  expect(interleaveDays([...interleaveDays(days.slice(0, 2)), days[2]])).toEqual(interleaveDays(days));
});
