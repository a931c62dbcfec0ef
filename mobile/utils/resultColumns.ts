import {
  type Condition,
  getMetric,
  getMetricKey,
  getShownMetric,
  keepLastByKey,
  listBounds,
  type MetricReference,
  roundTo,
  type Screen,
  type ScreenRow,
  type SortDirection,
} from "@lotwise/core";
import type { TFunction } from "i18next";
import { isMetricKind } from "./conditionKinds";
import { describeMetric } from "./conditionText";
import { formatMonthDay } from "./formatDate";
import { formatSigned, MISSING_VALUE } from "./formatNumber";
import { describeStreak } from "./markerText";
import { formatMetricMagnitude, getUnitScale } from "./metricUnits";
import type { DataGap } from "./screenDataGaps";

export interface SortKey {
  id: string;
  title: string;
  getValue: (row: ScreenRow) => number | null;
  defaultDirection: SortDirection;
}

export interface ResultColumn extends SortKey {
  reference: MetricReference;
}

function isDayCount({ metric }: MetricReference): boolean {
  return metric === "streakDays" || metric === "buyingDayCount";
}

export function formatResultValue(
  t: TFunction,
  language: string,
  { metric, days }: MetricReference,
  value: number | null,
): string {
  if (value === null) return MISSING_VALUE;
  if (metric === "streakDays") return describeStreak(t, value);
  if (metric === "buyingDayCount") return t("screener.buyingDays", { n: value, m: days });
  const { unit, isSigned } = getMetric(metric);
  const formatMagnitude = (magnitude: number): string => formatMetricMagnitude(t, language, unit, magnitude);
  return isSigned ? formatSigned(value, formatMagnitude) : formatMagnitude(value);
}

function getColumnTitle(t: TFunction, { metric, group, days }: MetricReference): string {
  if (isMetricKind(metric)) return describeMetric(t, { metric, group, days });
  if (metric !== "streakDays" && metric !== "buyingDayCount") return t("screener.columns.score");
  return t(`screener.columns.${metric}`, { group: group && t(`groups.${group}`), days });
}

/** A value from before the data date carries its own date, on screen and in the exported file. */
function appendLateDate(t: TFunction, title: string, gaps: readonly DataGap[]): string {
  const date = gaps.find((gap) => gap.type === "LATE")?.date;
  return date === undefined ? title : t("screener.columns.dated", { title, date: formatMonthDay(date) });
}

/** A condition with only an upper bound sorts its lowest values first. */
function getDefaultDirection(condition: Condition): SortDirection {
  return listBounds(condition).some(({ min }) => typeof min === "number") ? "DESC" : "ASC";
}

/** One per metric of the screen, with the day counts last. Every row shows the close and the score without one. */
export function listConditionColumns(t: TFunction, { conditions }: Screen, gaps: readonly DataGap[]): ResultColumn[] {
  const columns = conditions.flatMap((condition, index): ResultColumn[] => {
    const reference = getShownMetric(condition);
    if (!reference || reference.metric === "close" || reference.metric === "score") return [];
    const title = appendLateDate(
      t,
      getColumnTitle(t, reference),
      gaps.filter((gap) => gap.conditionIndex === index),
    );
    const getValue = (row: ScreenRow): number | null => row.conditionValues[index] ?? null;
    return [
      { id: getMetricKey(reference), title, reference, getValue, defaultDirection: getDefaultDirection(condition) },
    ];
  });
  return keepLastByKey(columns, ({ id }) => id).sort(
    (left, right) => Number(isDayCount(left.reference)) - Number(isDayCount(right.reference)),
  );
}

export function createScoreColumn(t: TFunction): ResultColumn {
  const reference = { metric: "score" } as const;
  return {
    id: "score",
    title: getColumnTitle(t, reference),
    reference,
    getValue: (row) => row.score,
    defaultDirection: "DESC",
  };
}

export function listPriceSortKeys(t: TFunction): SortKey[] {
  return [
    {
      id: "changePct",
      title: t("screener.columns.changePct"),
      getValue: (row) => row.changePct,
      defaultDirection: "DESC",
    },
    { id: "close", title: t("columns.close"), getValue: (row) => row.close, defaultDirection: "DESC" },
  ];
}

/** A day count describes itself, so it needs no title when it is the only one and its group is evident. */
export function findDetailColumn(columns: readonly ResultColumn[], mainColumn: ResultColumn): ResultColumn | undefined {
  const [column, ...otherDayCounts] = columns.filter(({ reference }) => isDayCount(reference));
  if (!column || column === mainColumn || otherDayCounts.length > 0) return undefined;
  const mainGroup = mainColumn.reference.group;
  return mainGroup === undefined || mainGroup === column.reference.group ? column : undefined;
}

export function buildCsvColumn(
  t: TFunction,
  language: string,
  { title, reference, getValue }: ResultColumn,
  rows: readonly ScreenRow[],
): { title: string; values: (number | null)[] } {
  const { unit } = getMetric(reference.metric);
  const scale = getUnitScale(unit, language);
  return {
    title: `${title} (${t(`conditions.units.${unit}.name`)})`,
    values: rows.map(getValue).map((value) => (value === null ? null : roundTo(value / scale, 4))),
  };
}
