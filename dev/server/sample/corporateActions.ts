import { type DividendRecord, type PriceEventRecord, roundTo, shiftDate } from "@lotwise/core";
import type { DateRange } from "@lotwise/server/exchanges/reportSource";
import { getPreviousSampleDate, isInRange, listYears, toSampleDay } from "./calendar";
import { getNoise } from "./noise";
import { generateClose } from "./quotes";
import { getElapsedRange, type SampleRequest } from "./sampleRequest";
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

/** Those of the calendar years that `range` touches. */
function generateSecurityDividends(security: SampleSecurity, range: DateRange): DividendRecord[] {
  if (security.code === SCENARIOS.split.code || security.code === SCENARIOS.newListing.code) return [];
  return listYears(range).flatMap((year) => generateYearDividends(security, year));
}

function generateSecurityPriceEvents(security: SampleSecurity, range: DateRange): PriceEventRecord[] {
  const { split } = SCENARIOS;
  if (security.code === split.code) {
    return [generatePriceEvent(security, split.date, "SHARE_CHANGE", (close) => close / split.ratio)];
  }
  return generateSecurityDividends(security, range).map(({ exDate, cashDividend }) =>
    generatePriceEvent(security, exDate, "EX_DATE", (close) => close - (cashDividend ?? 0)),
  );
}

export function generateDividends({ securities, range, today }: SampleRequest): DividendRecord[] {
  const lastAnnouncedDate = shiftDate(today, ANNOUNCEMENT_LEAD_DAYS);
  return securities
    .flatMap((security) => generateSecurityDividends(security, range))
    .filter(({ exDate }) => exDate <= lastAnnouncedDate);
}

export function generatePriceEvents(request: SampleRequest): PriceEventRecord[] {
  const range = getElapsedRange(request);
  return request.securities
    .flatMap((security) => generateSecurityPriceEvents(security, range))
    .filter(({ date }) => isInRange(date, range));
}
