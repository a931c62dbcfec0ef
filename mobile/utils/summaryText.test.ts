import { createI18n } from "@/services/i18n";
import { describeFact, describeUpcomingEvent } from "./summaryText";

const { t } = createI18n("zh-TW");
const dataDate = "2026-12-09";

test("selling is told from buying by its word and by its sign", () => {
  const streak = { kind: "STREAK", group: "FOREIGN", streakDays: -5, netShares: -27_000_000 };

  expect(describeFact(t, streak, { dataDate })).toEqual({
    text: "外資連 5 日共賣超 27,000 張",
    highlight: { text: "賣超 27,000 張", sign: -27_000_000 },
  });
});

test.each([
  ["2026-12-09", "融資 5 日 +39%"],
  ["2026-12-08", "融資 5 日 +39%（至 12/08）"],
])("a margin surge as of %s reads %s", (date, expected) => {
  expect(describeFact(t, { kind: "MARGIN_SURGE", date, changePct: 38.55 }, { dataDate }).text).toBe(expected);
});

test.each([
  [{ kind: "EX_DIVIDEND", date: "2026-12-14", lastBuyDate: "2026-12-11" }, "12/14 除息，最後買進日 12/11"],
  [{ kind: "EX_DIVIDEND", date: "2026-12-10", lastBuyDate: "2026-12-09" }, "12/10 除息"],
  [{ kind: "DISPOSITION_START", date: "2026-12-10", endDate: "2026-12-18" }, "12/10 起處置，到 12/18 止"],
  [{ kind: "DISPOSITION_END", date: "2026-12-09" }, "處置到 12/09 止"],
])("the event %j reads %s", (event, expected) => {
  expect(describeUpcomingEvent(t, event, dataDate)).toBe(expected);
});
