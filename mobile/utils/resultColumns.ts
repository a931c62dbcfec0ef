import {
  type Condition,
  getMetric,
  getMetricKey,
  getReportedMonth,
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
import { formatDate, formatMonthDay } from "./formatDate";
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

interface ColumnTexts {
  /** In the sort sheet and the exported file. */
  title: string;
  /** Above the column: the parameters, then the name on its own line. */
  heading: string;
  /** Before a value that is outside the column. */
  label: string;
}

export interface ResultColumn extends SortKey, ColumnTexts {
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

/** The day or month that the metric's values describe. Undefined when it is the data date. */
function formatValueDate(
  { metric }: MetricReference,
  dataDate: string | null,
  gaps: readonly DataGap[],
): string | undefined {
  if (dataDate !== null && getMetric(metric).dataset === "revenues") return formatDate(getReportedMonth(dataDate));
  const lateDate = gaps.find((gap) => gap.type === "LATE")?.date;
  return lateDate && formatMonthDay(lateDate);
}

function buildColumnTexts(t: TFunction, reference: MetricReference, valueDate: string | undefined): ColumnTexts {
  const { metric, group, days } = reference;
  const groupName = group && t(`groups.${group}`);
  const date = valueDate && `(${valueDate})`;
  const qualifiers = [groupName, days && t("screener.columns.period", { days }), date].filter(Boolean).join(" ");
  if (!isMetricKind(metric)) {
    const name = t(metric === "streakDays" ? "screener.columns.streak" : "screener.columns.buyingDays");
    return { title: `${qualifiers} ${name}`, heading: `${qualifiers}\n${name}`, label: groupName ?? name };
  }
  const name = t(`metrics.${metric}.name`);
  const title = [describeMetric(t, { metric, group, days }), date].filter(Boolean).join(" ");
  return { title, heading: `${qualifiers}\n${name}`.trim(), label: title };
}

/** A condition with only an upper bound sorts its lowest values first. */
function getDefaultDirection(condition: Condition): SortDirection {
  return listBounds(condition).some(({ min }) => typeof min === "number") ? "DESC" : "ASC";
}

/** One per metric of the screen, with the day counts last. Every row shows the close and the score without one. */
export function listConditionColumns(
  t: TFunction,
  { conditions }: Screen,
  dataDate: string | null,
  gaps: readonly DataGap[],
): ResultColumn[] {
  const columns = conditions.flatMap((condition, index): ResultColumn[] => {
    const reference = getShownMetric(condition);
    if (!reference || reference.metric === "close" || reference.metric === "score") return [];
    const conditionGaps = gaps.filter(({ conditionIndex }) => conditionIndex === index);
    return [
      {
        ...buildColumnTexts(t, reference, formatValueDate(reference, dataDate, conditionGaps)),
        id: getMetricKey(reference),
        reference,
        getValue: (row) => row.conditionValues[index] ?? null,
        defaultDirection: getDefaultDirection(condition),
      },
    ];
  });
  return keepLastByKey(columns, ({ id }) => id).sort(
    (left, right) => Number(isDayCount(left.reference)) - Number(isDayCount(right.reference)),
  );
}

export function createScoreColumn(t: TFunction): ResultColumn {
  const title = t("screener.columns.score");
  return {
    id: "score",
    title,
    heading: title,
    label: title,
    reference: { metric: "score" },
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
