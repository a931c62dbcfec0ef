import { groupBy, type ReportKind } from "@lotwise/core";
import { createHttpClient, type HttpClientOptions } from "./httpClient";
import { mopsListedDividends, mopsOtcDividends } from "./mops/dividends";
import { mopsListedRevenues, mopsOtcRevenues } from "./mops/revenues";
import { parseReportBody, type ReportDefinition, type ReportSource } from "./reportSource";
import { taifexFutures } from "./taifex/futures";
import { tdccShareholdings } from "./tdcc/shareholdings";
import { tpexAttentions } from "./tpex/attentions";
import { tpexCompanies } from "./tpex/companies";
import { tpexDayTrades } from "./tpex/dayTrades";
import { tpexDispositions } from "./tpex/dispositions";
import { tpexEtfDividends } from "./tpex/etfDividends";
import { tpexFlows } from "./tpex/flows";
import { tpexHoldings } from "./tpex/holdings";
import { tpexIndices } from "./tpex/indices";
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
import { tpexValuations } from "./tpex/valuations";
import { twseAttentions } from "./twse/attentions";
import { twseBorrowings } from "./twse/borrowings";
import { twseCompanies } from "./twse/companies";
import { twseDayTrades } from "./twse/dayTrades";
import { twseDispositions } from "./twse/dispositions";
import { twseEtfDividends } from "./twse/etfDividends";
import { twseFlows } from "./twse/flows";
import { twseHoldings } from "./twse/holdings";
import { twseHolidays } from "./twse/holidays";
import { twseIndices, twseTradingDays } from "./twse/indices";
import { twseMargins } from "./twse/margins";
import { twseMarketTotals } from "./twse/marketTotals";
import { twseEtfSplits, twseExDatePrices, twseParChanges, twseReductions } from "./twse/priceEvents";
import { twseQuotes } from "./twse/quotes";
import { twseShortSales } from "./twse/shortSales";
import { twseValuations } from "./twse/valuations";

/** A data set without a report does not compile. */
const REPORTS_BY_KIND: {
  [Kind in ReportKind]: [ReportDefinition<Kind>, ...ReportDefinition<Kind>[]];
} = {
  tradingDays: [twseTradingDays],
  holidays: [twseHolidays],
  quotes: [twseQuotes, tpexQuotes],
  flows: [twseFlows, tpexFlows],
  marketTotals: [twseMarketTotals, tpexMarketTotals],
  margins: [twseMargins, tpexMargins],
  shortSales: [twseShortSales, tpexShortSales],
  borrowings: [twseBorrowings],
  holdings: [twseHoldings, tpexHoldings],
  priceEvents: [
    twseExDatePrices,
    tpexExDatePrices,
    twseReductions,
    tpexReductions,
    twseParChanges,
    tpexParChanges,
    twseEtfSplits,
    tpexEtfSplits,
    tpexEtfReverseSplits,
  ],
  companies: [twseCompanies, tpexCompanies],
  dividends: [mopsListedDividends, mopsOtcDividends, twseEtfDividends, tpexEtfDividends],
  attentions: [twseAttentions, tpexAttentions],
  dispositions: [twseDispositions, tpexDispositions],
  indices: [twseIndices, tpexIndices],
  futures: [taifexFutures],
  dayTrades: [twseDayTrades, tpexDayTrades],
  valuations: [twseValuations, tpexValuations],
  shareholdings: [tdccShareholdings],
  revenues: [mopsListedRevenues, mopsOtcRevenues],
};

export const REPORT_DEFINITIONS: readonly ReportDefinition[] = Object.values(REPORTS_BY_KIND).flat();

export function createExchangeSources(options?: HttpClientOptions): ReportSource[] {
  const definitionsByExchange = groupBy(REPORT_DEFINITIONS, ({ exchange }) => exchange);
  return [...definitionsByExchange.values()].flatMap((definitions) => {
    const fetchBody = createHttpClient(options);
    return definitions.map((definition): ReportSource => ({
      ...definition,
      fetchReport: async (range, signal) =>
        parseReportBody(definition, await fetchBody(definition.buildRequest(range), signal), range),
    }));
  });
}
