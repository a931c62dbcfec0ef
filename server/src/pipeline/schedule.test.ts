import { afterEach, expect, test, vi } from "vitest";
import { getExpectedDataDate, getNextRunAt, scheduleRuns } from "./schedule";

const calendar = { tradedDates: ["2026-12-23"], holidays: ["2026-12-25"] };
const toInstant = (taipeiTime) => new Date(`${taipeiTime}+08:00`);

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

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

test.each([
  ["2026-12-24", 8],
  ["2026-12-25", 1],
])("%s has %d scheduled runs", async (date, expectedCount) => {
  vi.useFakeTimers({ now: toInstant(`${date}T00:00`) });
  const run = vi.fn();
  scheduleRuns(() => calendar, run, new AbortController().signal);

  await vi.advanceTimersByTimeAsync(24 * 60 * 60 * 1000);

  expect(run).toHaveBeenCalledTimes(expectedCount);
});
