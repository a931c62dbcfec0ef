// `npm run dev`, `dev:live` and `dev:fake`: starts Expo, and the API where the mode has one.
import { type ChildProcess, spawn } from "node:child_process";
import { existsSync, mkdirSync } from "node:fs";
import { createRequire } from "node:module";
import { parseArgs } from "node:util";
import type { Server } from "@lotwise/server/createServer";
import { describeError } from "@lotwise/server/describeError";
import closeWithGrace from "close-with-grace";

type Mode = "sample" | "live" | "fake";

const SAMPLE_ENVIRONMENT = { HISTORY_DAYS: "300", LOG_LEVEL: "warn" };
/** Exists after the first successful start since `npm ci`. */
const STARTED_MARKER_DIRECTORY = new URL("../../node_modules/.cache/lotwise-started", import.meta.url);

function startExpo(mode: Mode, environment: NodeJS.ProcessEnv, expoArguments: readonly string[]): ChildProcess {
  const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
  return spawn(process.execPath, [expoCli, "start", ...expoArguments], {
    cwd: new URL("..", import.meta.url),
    stdio: "inherit",
    env: {
      // Development needs no Expo account and no internet connection.
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      // Once Metro's cache is filled, the second bundle of splitRoutes.tsx would only double each reload's download.
      EXPO_NO_METRO_LAZY: String(existsSync(STARTED_MARKER_DIRECTORY)),
      ...process.env,
      EXPO_PUBLIC_DEV_MODE: mode,
      EXPO_PUBLIC_DEV_API_PORT: environment.PORT?.trim() || undefined,
      EXPO_PUBLIC_DEV_HISTORY_DAYS: environment.HISTORY_DAYS,
    },
  });
}

try {
  const { values, positionals } = parseArgs({
    options: { live: { type: "boolean", default: false }, fake: { type: "boolean", default: false } },
    allowPositionals: true,
  });
  const serverMode = values.live ? "live" : "sample";
  const environment = values.live ? process.env : { ...SAMPLE_ENVIRONMENT, ...process.env };
  const expo = startExpo(values.fake ? "fake" : serverMode, environment, positionals);
  process.once("exit", () => expo.kill());

  let server: Server | undefined;
  const shutdown = closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    expo.kill();
    await server?.close();
  });
  expo.once("exit", () => {
    if (!expo.killed) shutdown.close();
  });

  if (!values.fake) {
    // Imported only now, so that Expo starts while the server's modules load.
    const { startApi } = await import("./startApi");
    server = await startApi(values.live, environment);
  }
  mkdirSync(STARTED_MARKER_DIRECTORY, { recursive: true });
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
