import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";

/** Compiled into the bundle. Metro's cache ignores it, hence `--clear` below. */
export const API_PORT = 23117;
export const WEB_APP_DIRECTORY = fileURLToPath(new URL("../../dev/dist", import.meta.url));

export default function exportWebApp() {
  execFileSync("npx", ["expo", "export", "--platform=web", "--clear", `--output-dir=${WEB_APP_DIRECTORY}`], {
    cwd: new URL("../../dev", import.meta.url),
    env: {
      ...process.env,
      NODE_ENV: "production",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_DEV_MODE: "sample",
      EXPO_PUBLIC_DEV_API_PORT: String(API_PORT),
    },
  });
}
