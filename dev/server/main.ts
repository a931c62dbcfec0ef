// `npm run dev:server`: runs the pipeline once, then serves the API.
import { parseArgs } from "node:util";
import { describeError } from "@lotwise/server/describeError";
import { createExchangeSources } from "@lotwise/server/exchanges/exchangeSources";
import type { Clock } from "@lotwise/server/pipeline/clock";
import closeWithGrace from "close-with-grace";
import { createDefaultSampleSources, createDevServer, SAMPLE_DATABASE_NAME } from "./createDevServer";
import { getConfiguredDatabaseName } from "./databases";

const REPLAY_DATABASE_NAME = "lotwise_replay";

function createClock(now: string | undefined): Clock {
  if (now === undefined) return () => new Date();
  // Without an offset, the instant would depend on this machine's time zone.
  if (!/T.+(Z|[+-]\d\d:\d\d)$/.test(now) || Number.isNaN(Date.parse(now))) {
    throw new Error(`--now is "${now}", expected an ISO time with an offset, such as 2026-12-09T23:00:00+08:00`);
  }
  return () => new Date(now);
}

try {
  const { values: options } = parseArgs({
    options: {
      "exchange-url": { type: "string" },
      now: { type: "string" },
      "history-days": { type: "string", default: process.env.HISTORY_DAYS ?? "" },
      port: { type: "string", default: process.env.PORT ?? "" },
    },
  });
  const origin = options["exchange-url"];
  if (origin !== undefined && !URL.parse(origin)?.protocol.startsWith("http")) {
    throw new Error(`--exchange-url is "${origin}", expected a URL such as http://127.0.0.1:4010`);
  }
  const clock = createClock(options.now);
  const server = await createDevServer({
    databaseName: getConfiguredDatabaseName() ?? (origin ? REPLAY_DATABASE_NAME : SAMPLE_DATABASE_NAME),
    environment: { ...process.env, HISTORY_DAYS: options["history-days"], PORT: options.port },
    sources: origin ? createExchangeSources({ origin, requestDelayMs: 0 }) : createDefaultSampleSources(clock),
    clock,
  });
  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await server.close();
  });
  await server.runPipelineOnce();
  await server.listen();
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
