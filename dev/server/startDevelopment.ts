// `npm run dev`, `dev:live` and `dev:fake`: starts the API where the mode has one, then Expo.
import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { parseArgs } from "node:util";
import { describeError } from "@lotwise/server/describeError";
import { createExchangeSources } from "@lotwise/server/exchanges/exchangeSources";
import closeWithGrace from "close-with-grace";
import {
  createDefaultSampleSources,
  createDevServer,
  SAMPLE_DATABASE_NAME,
  SAMPLE_HISTORY_DAYS,
} from "./createDevServer";

const LIVE_DATABASE_NAME = "lotwise_live";

async function startApi(isLive: boolean): ReturnType<typeof createDevServer> {
  const clock = (): Date => new Date();
  const server = await createDevServer({
    databaseName: isLive ? LIVE_DATABASE_NAME : SAMPLE_DATABASE_NAME,
    environment: isLive ? process.env : { HISTORY_DAYS: SAMPLE_HISTORY_DAYS, LOG_LEVEL: "warn", ...process.env },
    sources: isLive ? createExchangeSources() : createDefaultSampleSources(clock),
    clock,
  });
  await server.listen();
  console.log(`API reference: http://localhost:${server.config.PORT}/docs`);
  server.startScheduler();
  return server;
}

try {
  const { values, positionals: expoArguments } = parseArgs({
    options: { live: { type: "boolean", default: false }, fake: { type: "boolean", default: false } },
    allowPositionals: true,
  });
  const server = values.fake ? undefined : await startApi(values.live);
  const serverMode = values.live ? "live" : "sample";

  const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const expo = spawn(process.execPath, [expoCli, "start", ...expoArguments], {
    cwd: new URL("..", import.meta.url),
    stdio: "inherit",
    env: {
      // Development needs no Expo account and no internet connection.
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...process.env,
      EXPO_PUBLIC_DEV_MODE: server ? serverMode : "fake",
      EXPO_PUBLIC_DEV_API_PORT: server?.config.PORT.toString(),
    },
  });
  const shutdown = closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    expo.kill();
    await server?.close();
  });
  expo.once("exit", () => {
    if (!expo.killed) shutdown.close();
  });
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
