import { expect, test } from "vitest";
import { buildTestHistory } from "../testing";
import { interleaveDays } from "./interleaveDays";
import { readSeries } from "./series";

test("interleaved days give the same series, also for a security that is listed later", () => {
  const { securities, days } = buildTestHistory(
    [
      { code: "1101", close: [10, 11, 12] },
      { code: "1102", close: [21, 22], isQuoted: [false, true, true] },
    ],
    { dayCount: 3 },
  );

  const closes = securities.map((security) => [...readSeries({ ...security, days: interleaveDays(days) }, "close")]);

  expect(closes).toEqual([
    [10, 11, 12],
    [NaN, 21, 22],
  ]);
});
