import { afterEach, expect, test, vi } from "vitest";
import { getExpectedDataDate, getNextRunAt } from "./schedule";

const calendar = { tradedDates: ["2026-12-23"], holidays: ["2026-12-25"] };
const toInstant = (taipeiTime) => new Date(`${taipeiTime}+08:00`);

afterEach(() => vi.unstubAllEnvs());

test.each([
  ["2026-12-24T08:00", "2026-12-24T16:30"],
  ["2026-12-24T16:30", "2026-12-24T17:00"],
  ["2026-12-24T22:00", "2026-12-25T07:00"],
  ["2026-12-25T08:00", "2026-12-26T07:00"],
])("the run after %s is at %s", (now, expected) => {
  expect(getNextRunAt(calendar, toInstant(now))).toEqual(toInstant(expected));
});

test.each([
  ["2026-12-24T21:59", "2026-12-23"],
  ["2026-12-24T22:00", "2026-12-24"],
  ["2026-12-25T23:00", "2026-12-24"],
  ["2026-12-27T23:00", "2026-12-24"],
])("at %s the expected data date is %s", (now, expected) => {
  expect(getExpectedDataDate(calendar, toInstant(now))).toBe(expected);
});

test.each(["Pacific/Kiritimati", "America/Los_Angeles"])(
  "the schedule is in Taipei time on a server in %s",
  (timeZone) => {
    vi.stubEnv("TZ", timeZone);

    expect(getNextRunAt(calendar, toInstant("2026-12-24T21:30"))).toEqual(toInstant("2026-12-24T22:00"));
  },
);

test("a trading day has eight scheduled runs", () => {
  const runTimes = [getNextRunAt(calendar, toInstant("2026-12-24T00:00"))];
  while (runTimes.length < 8) runTimes.push(getNextRunAt(calendar, runTimes.at(-1)));

  expect(runTimes).toEqual(
    ["07:00", "16:30", "17:00", "18:00", "19:00", "20:00", "21:00", "22:00"].map((time) =>
      toInstant(`2026-12-24T${time}`),
    ),
  );
});
