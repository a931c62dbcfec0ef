import { mapInstitutions } from "../metrics/flows";
import type { Institution, Market } from "../schemas/enums";
import { mapValues } from "../utils/collections";
import { FIGURE_DEFAULTS, FLOW_FIGURE_DEFAULTS, type FlowFigureName, type MarketDay } from "./marketDay";
import type { SeriesName } from "./securityHistory";
import type { SeriesTable } from "./series";

export interface SeriesTables {
  series: Record<SeriesName, SeriesTable>;
  flows: Record<Institution, Record<FlowFigureName, SeriesTable>>;
}

/** The tables share the rows of `days`. Only the score tables are new, and only they may be written to. */
export function buildSeriesTables(
  days: readonly MarketDay[],
  latestMarkets: readonly (Market | undefined)[],
): SeriesTables {
  function createScoreTable(): SeriesTable {
    return { defaultValue: NaN, rows: days.map(() => new Float64Array(latestMarkets.length).fill(NaN)) };
  }

  /** Keeps a report that is not stored from counting as zero in sums. */
  function buildLendingTable(
    name: "shortChange" | "netSoldShares",
    listMissingMarkets: (day: MarketDay) => readonly (Market | undefined)[],
  ): SeriesTable {
    const defaultValue = FIGURE_DEFAULTS[name];
    const rows = days.map((day) => {
      const row = day.figures[name];
      const missingMarkets = listMissingMarkets(day);
      if (missingMarkets.length === 0) return row;
      return Float64Array.from(latestMarkets, (latestMarket, column) =>
        missingMarkets.includes(day.markets[column] ?? latestMarket) ? NaN : (row[column] ?? defaultValue),
      );
    });
    return { defaultValue, rows };
  }

  return {
    series: {
      ...mapValues(FIGURE_DEFAULTS, (defaultValue, name) => ({
        defaultValue,
        rows: days.map((day) => day.figures[name]),
      })),
      shortChange: buildLendingTable("shortChange", (day) => day.marketsWithoutMargins),
      netSoldShares: buildLendingTable("netSoldShares", (day) => day.marketsWithoutShortSales),
      score: createScoreTable(),
      flowPart: createScoreTable(),
      lendingPart: createScoreTable(),
      volumePart: createScoreTable(),
    },
    flows: mapInstitutions((group) =>
      mapValues(FLOW_FIGURE_DEFAULTS, (defaultValue, name) => ({
        defaultValue,
        rows: days.map((day) => day.flows[group][name]),
      })),
    ),
  };
}
