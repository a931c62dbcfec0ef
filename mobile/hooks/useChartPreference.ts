import { MAX_CHART_DAY_COUNT } from "@lotwise/core";
import { z } from "zod";
import { SELECTABLE_PANES } from "@/constants/chartPanes";
import { usePreference } from "./usePreference";

export const CHART_DAY_COUNTS = [30, 60, 120, MAX_CHART_DAY_COUNT] as const;

const chartPreferenceSchema = z.object({
  dayCount: z.literal(CHART_DAY_COUNTS).default(30),
  upperPane: z.enum(SELECTABLE_PANES).default("foreignNetShares"),
  lowerPane: z.enum(SELECTABLE_PANES).default("marginBalance"),
});
type ChartPreference = z.infer<typeof chartPreferenceSchema>;

export function useChartPreference(): [ChartPreference, (changes: Partial<ChartPreference>) => void] {
  return usePreference("stockChart", chartPreferenceSchema);
}
