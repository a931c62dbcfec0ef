import { once } from "node:events";
import { connect, createServer } from "node:net";
import { createDatabaseIfMissing, getDatabaseUrl } from "@lotwise/dev/server/databases";
import { POLL_OPTIONS, test as serverTest } from "@lotwise/dev/server/testing/serverTest";
import { sql } from "kysely";
import { pino } from "pino";
import { expect } from "vitest";
import { connectDatabase } from "./connection";
import { runWithPipelineLock } from "./pipelineLock";

const TIMEOUT_MS = 2000;
const logger = pino({ level: "silent" });

const test = serverTest.extend({
  direct: async ({ databaseName }, provide) => {
    await createDatabaseIfMissing(databaseName);
    const database = connectDatabase(getDatabaseUrl(databaseName), logger);
    await provide(database);
    await database.destroy();
  },
  /** A database behind a proxy. `freeze` stops the open connections without closing them. */
  proxied: async ({ databaseName }, provide) => {
    await createDatabaseIfMissing(databaseName);
    const url = new URL(getDatabaseUrl(databaseName));
    const { hostname, port } = url;
    const sockets = [];
    const proxy = createServer((client) => {
      const upstream = connect(Number(port || 5432), hostname);
      for (const socket of [client, upstream]) sockets.push(socket.on("error", () => socket.destroy()));
      client.pipe(upstream).pipe(client);
    });
    await once(proxy.listen(0, "127.0.0.1"), "listening");
    url.host = `127.0.0.1:${proxy.address().port}`;
    const database = connectDatabase(url.href, logger, TIMEOUT_MS);
    await provide({ database, freeze: () => sockets.forEach((socket) => socket.unpipe()) });
    await database.destroy();
    sockets.forEach((socket) => socket.destroy());
    proxy.close();
  },
});

test("a query on a frozen connection fails, and the next gets a new connection", async ({ proxied }) => {
  const selectOne = () => sql`select 1 as value`.execute(proxied.database);
  await selectOne();

  proxied.freeze();

  await expect(selectOne()).rejects.toThrow("No response for 2000 ms");
  expect((await selectOne()).rows).toEqual([{ value: 1 }]);
});

test("a process whose connection freezes loses the pipeline lock", async ({ proxied, direct }) => {
  await runWithPipelineLock(proxied.database, async ({ signal }) => {
    proxied.freeze();
    await once(signal, "abort");
  });

  await expect.poll(() => runWithPipelineLock(direct, async () => {}), POLL_OPTIONS).toBe(true);
});

test("a responsive process keeps the pipeline lock for longer than the timeout", async ({ proxied, direct }) => {
  let hasOtherRun;

  await runWithPipelineLock(proxied.database, async () => {
    await sql`select pg_sleep(2.5)`.execute(direct);
    hasOtherRun = await runWithPipelineLock(direct, async () => {});
  });

  expect(hasOtherRun).toBe(false);
});
