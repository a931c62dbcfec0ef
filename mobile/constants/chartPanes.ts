import { type ChartColumn, listKeys, type ReportKind } from "@lotwise/core";

export interface PaneDefinition {
  /** A day's activity is drawn as bars, and a holding or a balance as a line. */
  type: "VOLUME" | "FLOW" | "HOLDING" | "BALANCE";
  /** The figure that follows the pane's own in its readout. */
  detailColumn?: ChartColumn;
  dataset: ReportKind;
}

const PANES = {
  volume: { type: "VOLUME", detailColumn: "dayTradePct", dataset: "quotes" },
  foreignNetShares: { type: "FLOW", detailColumn: "foreignStreakDays", dataset: "flows" },
  trustNetShares: { type: "FLOW", detailColumn: "trustStreakDays", dataset: "flows" },
  dealerNetShares: { type: "FLOW", detailColumn: "dealerStreakDays", dataset: "flows" },
  allNetShares: { type: "FLOW", detailColumn: "allStreakDays", dataset: "flows" },
  foreignHoldingPct: { type: "HOLDING", dataset: "holdings" },
  marginBalance: { type: "BALANCE", detailColumn: "marginChange5d", dataset: "margins" },
  shortBalance: { type: "BALANCE", detailColumn: "shortChange5d", dataset: "margins" },
  outstandingShares: { type: "BALANCE", detailColumn: "net5d", dataset: "shortSales" },
} satisfies Partial<Record<ChartColumn, PaneDefinition>>;

/** A pane is named after the chart column that it draws. */
export type PaneName = keyof typeof PANES;

/** Volume is always shown. */
export const SELECTABLE_PANES = listKeys(PANES).filter((name) => name !== "volume");

export function getPane(name: PaneName): PaneDefinition {
  return PANES[name];
}
