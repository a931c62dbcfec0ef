import { randomUUID } from "node:crypto";
import { vi } from "vitest";
import { createDevServer } from "../createDevServer";
import { runStatement } from "../databases";
import { createSampleSources } from "../sample/sampleExchange";
import { listSampleSecurities } from "../sample/securities";

export function createDatabaseName() {
  return `lotwise_test_${randomUUID().replaceAll("-", "")}`;
}

/**
 * The real server on the sample exchange. `now` is Taipei time. `interceptReport(request, report)` may return another
 * report or throw, where `request` reads like "flows LISTED 2026-12-09".
 */
export async function createTestServer(databaseName: string, options = {}) {
  const { securityCount = 30, historyDays = 12, interceptReport, environment } = options;
  let now = options.now ?? "2026-12-09T23:00";
  const clock = () => new Date(`${now}+08:00`);
  const requests: string[] = [];
  const sources = createSampleSources(listSampleSecurities(securityCount), clock).map((source) => ({
    ...source,
    async fetchReport(range, signal) {
      const request = `${source.kind} ${source.market ?? "BOTH"} ${range.endDate}`;
      requests.push(request);
      const report = await source.fetchReport(range, signal);
      return (await interceptReport?.(request, report, signal)) ?? report;
    },
  }));
  const server = await createDevServer({
    databaseName,
    sources,
    clock,
    pollIntervalMs: 100,
    environment: { LOG_LEVEL: "silent", HISTORY_DAYS: String(historyDays), ...environment },
  });
  const isIdle = async () =>
    (await runStatement(databaseName, `select from "pipelineState" where "dueAt" > $1`, [clock()])).length > 0;
  return {
    ...server,
    requests,
    setNow: (taipeiTime: string) => (now = taipeiTime),
    getJson: async (url: string) => (await server.app.inject(url)).json(),
    /** Waits until the scheduler has finished every run that is due. */
    waitUntilIdle: () => vi.waitUntil(isIdle, { timeout: 50_000, interval: 200 }),
  };
}
