import { afterEach, describe, expect, test, vi } from "vitest";
import { getLastBuyDate, isTradingDate, listOmittedWeekdays, listTradingDates } from "./tradingCalendar";

const calendar = { tradedDates: ["2026-10-21", "2026-10-22", "2026-10-27"], holidays: ["2026-10-26", "2026-10-29"] };

afterEach(() => vi.unstubAllEnvs());

test("an unplanned closure is not a trading day", () => {
  expect(isTradingDate(calendar, "2026-10-23")).toBe(false);
});

test.each(["Pacific/Kiritimati", "UTC", "America/Los_Angeles"])(
  "days ahead skip weekends and holidays in %s",
  (timeZone) => {
    vi.stubEnv("TZ", timeZone);

    expect(listTradingDates(calendar, "2026-11-02").slice(3)).toEqual(["2026-10-28", "2026-10-30", "2026-11-02"]);
  },
);

test("the omitted weekdays exclude weekends", () => {
  expect(listOmittedWeekdays(calendar.tradedDates)).toEqual(["2026-10-23", "2026-10-26"]);
});

describe("getLastBuyDate", () => {
  test("skips a past closure", () => {
    expect(getLastBuyDate(calendar, "2026-10-27")).toBe("2026-10-22");
  });

  test("skips a coming holiday", () => {
    expect(getLastBuyDate(calendar, "2026-10-30")).toBe("2026-10-28");
  });

  test("is null before the calendar starts", () => {
    expect(getLastBuyDate(calendar, "2026-10-21")).toBeNull();
  });

  test("is null in a year without a holiday schedule", () => {
    expect(getLastBuyDate(calendar, "2027-01-04")).toBeNull();
  });
});
