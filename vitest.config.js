import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // The server tests mostly wait for PostgreSQL, whose 100 connections limit how many can run at once.
    maxWorkers: 4,
    projects: [
      {
        test: {
          name: "node",
          include: ["{core,server,dev}/**/*.test.ts"],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: "e2e",
          include: ["e2e/**/*.test.ts"],
          globalSetup: "e2e/support/exportWebApp.ts",
          fileParallelism: false,
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 60_000 } },
        },
      },
    ],
  },
});
