import { createHttpClient, type HttpClientOptions } from "./httpClient";
import { mopsListedDividends, mopsOtcDividends } from "./mops/dividends";
import type { ReportDefinition, ReportSource } from "./reportSource";
import { tpexCompanies } from "./tpex/companies";
import { tpexEtfDividends } from "./tpex/etfDividends";
import { tpexFlows } from "./tpex/flows";
import { tpexHoldings } from "./tpex/holdings";
import { tpexMargins } from "./tpex/margins";
import { tpexMarketTotals } from "./tpex/marketTotals";
import {
  tpexEtfReverseSplits,
  tpexEtfSplits,
  tpexExDatePrices,
  tpexParChanges,
  tpexReductions,
} from "./tpex/priceEvents";
import { tpexQuotes } from "./tpex/quotes";
import { tpexShortSales } from "./tpex/shortSales";
import { twseBorrowings } from "./twse/borrowings";
import { twseCompanies } from "./twse/companies";
import { twseEtfDividends } from "./twse/etfDividends";
import { twseFlows } from "./twse/flows";
import { twseHoldings } from "./twse/holdings";
import { twseHolidays } from "./twse/holidays";
import { twseMargins } from "./twse/margins";
import { twseMarketTotals } from "./twse/marketTotals";
import { twseEtfSplits, twseExDatePrices, twseParChanges, twseReductions } from "./twse/priceEvents";
import { twseQuotes } from "./twse/quotes";
import { twseShortSales } from "./twse/shortSales";
import { twseTradingDays } from "./twse/tradingDays";

export const REPORT_DEFINITIONS: readonly ReportDefinition[] = [
  twseTradingDays,
  twseHolidays,
  twseQuotes,
  tpexQuotes,
  twseFlows,
  tpexFlows,
  twseMarketTotals,
  tpexMarketTotals,
  twseMargins,
  tpexMargins,
  twseShortSales,
  tpexShortSales,
  twseBorrowings,
  twseHoldings,
  tpexHoldings,
  twseExDatePrices,
  tpexExDatePrices,
  twseReductions,
  tpexReductions,
  twseParChanges,
  tpexParChanges,
  twseEtfSplits,
  tpexEtfSplits,
  tpexEtfReverseSplits,
  twseCompanies,
  tpexCompanies,
  mopsListedDividends,
  mopsOtcDividends,
  twseEtfDividends,
  tpexEtfDividends,
];

export function createExchangeSources(options?: HttpClientOptions): ReportSource[] {
  const clients = { TWSE: createHttpClient(options), TPEx: createHttpClient(options), MOPS: createHttpClient(options) };
  return REPORT_DEFINITIONS.map((definition) => ({
    ...definition,
    async fetchReport(range, signal) {
      const fetchText = clients[definition.exchange];
      return definition.parseResponse(await fetchText(definition.buildRequest(range), signal), range);
    },
  }));
}
