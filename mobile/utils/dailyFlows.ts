import { buildRecord, computeSum, type DailyFlow, type Group, groupBy, INSTITUTIONS } from "@lotwise/core";

export type FlowColumn = Group | "DEALER_OWN" | "DEALER_HEDGE";

export interface FlowDay {
  date: string;
  netShares: Record<FlowColumn, number>;
}

/** One item per date, in the order of `flows`. */
export function groupFlowsByDay(flows: readonly DailyFlow[]): FlowDay[] {
  return [...groupBy(flows, (flow) => flow.date)].map(([date, dayFlows]) => {
    const getNetShares = (group: Group): number => dayFlows.find((flow) => flow.group === group)?.netShares ?? 0;
    const hedgeNetShares = computeSum(dayFlows.map((flow) => flow.hedgeNetShares ?? 0));
    return {
      date,
      netShares: {
        ...buildRecord(INSTITUTIONS, getNetShares),
        DEALER_OWN: getNetShares("DEALER") - hedgeNetShares,
        DEALER_HEDGE: hedgeNetShares,
        ALL: computeSum(dayFlows.map((flow) => flow.netShares)),
      },
    };
  });
}
