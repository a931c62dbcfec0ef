import { listKeys, type ReportKind } from "@lotwise/core";
import type { ChartFigure } from "@/utils/chartDays";

interface PaneDefinition {
  /** A day's activity is drawn as bars, and a holding or a balance as a line. */
  type: "VOLUME" | "FLOW" | "HOLDING" | "BALANCE";
  /** The figure that follows the pane's own in its readout. */
  detailColumn?: ChartFigure;
  dataset: ReportKind;
}

const PANES = {
  volume: { type: "VOLUME", detailColumn: "dayTradePct", dataset: "quotes" },
  foreignNetShares: { type: "FLOW", detailColumn: "foreignStreakDays", dataset: "flows" },
  trustNetShares: { type: "FLOW", detailColumn: "trustStreakDays", dataset: "flows" },
  dealerNetShares: { type: "FLOW", detailColumn: "dealerStreakDays", dataset: "flows" },
  allNetShares: { type: "FLOW", detailColumn: "allStreakDays", dataset: "flows" },
  foreignHoldingPct: { type: "HOLDING", dataset: "holdings" },
  marginBalance: { type: "BALANCE", detailColumn: "marginBalanceChange", dataset: "margins" },
  shortBalance: { type: "BALANCE", detailColumn: "shortBalanceChange", dataset: "margins" },
  outstandingShares: { type: "BALANCE", detailColumn: "outstandingSharesChange", dataset: "shortSales" },
} satisfies Partial<Record<ChartFigure, PaneDefinition>>;

/** A pane is named after the figure that it draws. */
export type PaneName = keyof typeof PANES;

/** Volume is always shown. */
export const SELECTABLE_PANES = listKeys(PANES).filter((name) => name !== "volume");

export function getPane(name: PaneName): PaneDefinition {
  return PANES[name];
}
