import type { Server } from "@lotwise/server/createServer";
import { createExchangeSources } from "@lotwise/server/exchanges/exchangeSources";
import type { ReportSource } from "@lotwise/server/exchanges/reportSource";
import { type Clock, getTaipeiDate } from "@lotwise/server/pipeline/clock";
import { RECENT_DAY_COUNT } from "@lotwise/server/pipeline/publicationPlan";
import { createDefaultSampleSources, createDevServer, SAMPLE_DATABASE_NAME } from "./createDevServer";
import { listSampleDates } from "./sample/calendar";
import { delayOlderDays } from "./sample/delayOlderDays";

const LIVE_DATABASE_NAME = "lotwise_live";
/** Expo's first bundle needs every core for about this long. */
const OLDER_DAY_DELAY_MS = 30_000;

function createDelayedSampleSources(clock: Clock): ReportSource[] {
  // One more day, because today may have no reports yet.
  const [startDate = ""] = listSampleDates(getTaipeiDate(clock()), RECENT_DAY_COUNT + 1);
  return delayOlderDays(createDefaultSampleSources(clock), startDate, OLDER_DAY_DELAY_MS);
}

/** The API of `npm run dev` and `dev:live`, with its scheduler running. */
export async function startApi(isLive: boolean, environment: NodeJS.ProcessEnv): Promise<Server> {
  const clock = (): Date => new Date();
  const server = await createDevServer({
    databaseName: isLive ? LIVE_DATABASE_NAME : SAMPLE_DATABASE_NAME,
    environment,
    sources: isLive ? createExchangeSources() : createDelayedSampleSources(clock),
    clock,
  });
  await server.listen();
  console.log(`API reference: http://localhost:${server.config.PORT}/docs`);
  server.startScheduler();
  return server;
}
