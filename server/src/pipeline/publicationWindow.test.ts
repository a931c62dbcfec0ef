import { expect, test } from "vitest";
import { selectPublicationDates } from "./publicationWindow";

const tradingDates = Array.from({ length: 30 }, (_, index) => String(index + 1).padStart(2, "0"));

function selectRange({ missing, publishedDate, historyDays = 30 }) {
  const dates = selectPublicationDates({
    tradingDates,
    isComplete: (date) => !missing.includes(date),
    publishedDate,
    historyDays,
  });
  return dates && [dates[0], dates.at(-1)];
}

test("a pending newest day does not shorten the window", () => {
  expect(selectRange({ missing: ["30"], publishedDate: "29", historyDays: 20 })).toEqual(["10", "29"]);
});

test("a publication waits at a gap, however many later days are stored", () => {
  expect(selectRange({ missing: ["15"], publishedDate: "14" })).toEqual(["01", "14"]);
});

test("a first publication's history stops at a gap", () => {
  expect(selectRange({ missing: ["15"] })).toEqual(["16", "30"]);
});

test("a first publication needs ten days", () => {
  expect(selectRange({ missing: tradingDates.slice(0, 21) })).toBeNull();
});

test("a gap older than the history does not block publication", () => {
  expect(selectRange({ missing: ["06"], publishedDate: "05", historyDays: 20 })).toEqual(["11", "30"]);
});
