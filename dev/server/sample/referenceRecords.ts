import {
  type DividendRecord,
  getYear,
  type PriceEventRecord,
  type ReferenceRecords,
  roundTo,
  shiftDate,
} from "@lotwise/core";
import { getPreviousSampleDate, HOLIDAY_MONTH_DAYS, toSampleDay } from "./calendar";
import { generateClose } from "./dailyRecords";
import { getNoise } from "./noise";
import { type SampleSecurity, SCENARIOS } from "./securities";

const ANNOUNCEMENT_LEAD_DAYS = 45;
const PAYMENT_DELAY_DAYS = 28;

function generateYearDividends({ code, seed, industry, typicalPrice }: SampleSecurity, year: number): DividendRecord[] {
  const paymentCount = industry === null || getNoise(seed, "frequency") < 0.3 ? 4 : 1;
  const intervalDays = 360 / paymentCount;
  const yearlyCash = typicalPrice * (0.01 + 0.05 * getNoise(seed, "payout"));
  return Array.from({ length: paymentCount }, (_, index) => {
    const dayOfYear = 5 + Math.floor((index + getNoise(seed, "ex-date")) * intervalDays);
    const exDate = getPreviousSampleDate(shiftDate(`${year}-01-01`, dayOfYear));
    return {
      code,
      exDate,
      announcedAt: null,
      fiscalYear: year - 1,
      fiscalPeriod: paymentCount === 1 ? "ANNUAL" : null,
      cashDividend: roundTo(yearlyCash / paymentCount, 2),
      stockDividend: paymentCount === 1 && getNoise(seed, "stock dividend") < 0.2 ? 0.2 : 0,
      parValue: null,
      rightsIssueRatioPct: null,
      rightsIssuePrice: null,
      paymentDate: shiftDate(exDate, PAYMENT_DELAY_DAYS),
    };
  });
}

function generatePriceEvent(
  security: SampleSecurity,
  date: string,
  type: PriceEventRecord["type"],
  getReferencePrice: (previousClose: number) => number,
): PriceEventRecord {
  const previousClose = generateClose(security, toSampleDay(getPreviousSampleDate(date)));
  const referencePrice = roundTo(getReferencePrice(previousClose), 2);
  return { code: security.code, date, type, previousClose, referencePrice, basePrice: referencePrice };
}

/** What the exchanges would have announced by `today`. */
export function generateReferenceRecords(securities: readonly SampleSecurity[], today: string): ReferenceRecords {
  const years = [-1, 0, 1].map((offset) => getYear(today) + offset);
  const lastAnnouncedDate = shiftDate(today, ANNOUNCEMENT_LEAD_DAYS);
  const { split, newListing } = SCENARIOS;
  const dividends: DividendRecord[] = [];
  const priceEvents: PriceEventRecord[] = [];

  for (const security of securities) {
    if (security.code === split.code) {
      priceEvents.push(generatePriceEvent(security, split.date, "SHARE_CHANGE", (close) => close / split.ratio));
    }
    if (security.code === split.code || security.code === newListing.code) continue;
    for (const dividend of years.flatMap((year) => generateYearDividends(security, year))) {
      const { exDate, cashDividend } = dividend;
      if (exDate > lastAnnouncedDate) continue;
      dividends.push(dividend);
      priceEvents.push(generatePriceEvent(security, exDate, "EX_DATE", (close) => close - (cashDividend ?? 0)));
    }
  }
  return {
    companies: securities.map(({ code, industry }) => ({ code, industry, fullName: null, englishName: null })),
    tradingDays: [],
    attentions: [],
    dispositions: [],
    indices: [],
    futures: [],
    shareholdings: [],
    revenues: [],
    dividends,
    priceEvents: priceEvents.filter(({ date }) => date <= today),
    holidays: years.flatMap((year) => HOLIDAY_MONTH_DAYS.map((monthDay) => ({ date: `${year}-${monthDay}` }))),
  };
}
