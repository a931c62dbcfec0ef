import { setTimeout as sleep } from "node:timers/promises";
import { isDailyKind } from "@lotwise/core";
import type { ReportSource } from "@lotwise/server/exchanges/reportSource";

/** The same sources, except that a daily report from before `startDate` does not respond until `delayMs` from now. */
export function delayOlderDays(sources: readonly ReportSource[], startDate: string, delayMs: number): ReportSource[] {
  const endTime = performance.now() + delayMs;
  return sources.map((source) => ({
    ...source,
    async fetchReport(range, signal) {
      const remainingMs = endTime - performance.now();
      const isOlderDay = isDailyKind(source.kind) && range.endDate < startDate;
      if (isOlderDay && remainingMs > 0) await sleep(remainingMs, undefined, { signal });
      return source.fetchReport(range, signal);
    },
  }));
}
