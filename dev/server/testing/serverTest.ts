import { test as baseTest } from "vitest";
import { dropDatabase } from "../databases";
import { createDatabaseName, createTestServer } from "./testServer";

export const POLL_OPTIONS = { timeout: 40_000, interval: 100 };

/** Gives each test its own database. Every server that the test starts uses it, as after a restart. */
export const test = baseTest.extend({
  databaseName: async ({}, provide) => {
    const databaseName = createDatabaseName();
    await provide(databaseName);
    await dropDatabase(databaseName);
  },
  startServer: async ({ databaseName }, provide) => {
    const servers = [];
    await provide(async (options) => {
      const server = await createTestServer(databaseName, options);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.close()));
  },
  /** Starts a server, runs its pipeline once and adds the resulting `meta`. */
  runServer: async ({ startServer }, provide) => {
    await provide(async (options) => {
      const server = await startServer(options);
      await server.runPipelineOnce();
      return { ...server, meta: await server.getJson("/v1/meta") };
    });
  },
  /** Starts a server and its scheduler, as in production. */
  startScheduledServer: async ({ startServer }, provide) => {
    await provide(async (options) => {
      const server = await startServer(options);
      await server.app.ready();
      server.startScheduler();
      return server;
    });
  },
});
