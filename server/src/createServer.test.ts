// Fault injection: killed processes, several replicas and a lost database.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { dropDatabase, getDatabaseUrl, runStatement } from "@lotwise/dev/server/databases";
import { pauseRequests } from "@lotwise/dev/server/testing/faults";
import { POLL_OPTIONS, test } from "@lotwise/dev/server/testing/serverTest";
import { createDatabaseName, createTestServer } from "@lotwise/dev/server/testing/testServer";
import pg from "pg";
import { beforeAll, describe, expect, onTestFinished } from "vitest";

describe("a killed process", () => {
  /** The market that the dev server generates. */
  const MARKET = { securityCount: 240, historyDays: 12 };
  let cleanSnapshot;

  beforeAll(async () => {
    const databaseName = createDatabaseName();
    const server = await createTestServer(databaseName, MARKET);
    await server.runPipelineOnce();
    cleanSnapshot = await server.getJson("/v1/snapshot");
    await server.close();
    await dropDatabase(databaseName);
  });

  /** Runs a server process until its write to `table` waits for a lock, and kills it inside that write. */
  async function killDuringWrite(databaseName, table) {
    const lockHolder = new pg.Client(getDatabaseUrl(databaseName));
    await lockHolder.connect();
    await lockHolder.query(`begin; lock table "${table}" in exclusive mode`);
    const entry = new URL("../../dev/server/main.ts", import.meta.url).pathname;
    const child = spawn(
      process.execPath,
      ["--import=tsx", entry, "--now=2026-12-09T23:00:00+08:00", "--history-days=12", "--port=0"],
      {
        env: { ...process.env, DATABASE_URL: getDatabaseUrl(databaseName) },
        stdio: "ignore",
      },
    );
    onTestFinished(() => void child.kill("SIGKILL"));
    const listWaitingWrites = () =>
      runStatement(databaseName, "select from pg_stat_activity where datname = $1 and wait_event = 'relation'", [
        databaseName,
      ]);
    await expect.poll(listWaitingWrites, POLL_OPTIONS).not.toEqual([]);
    child.kill("SIGKILL");
    await once(child, "exit");
    await lockHolder.end();
  }

  test.for(["flows", "publication", "shortSales"])(
    "a restart after a kill while writing %s gives the clean snapshot",
    async (table, { databaseName, startServer, runServer }) => {
      await (await startServer()).close();
      await killDuringWrite(databaseName, table);

      const { getJson } = await runServer(MARKET);

      expect(await getJson("/v1/snapshot")).toEqual(cleanSnapshot);
    },
  );

  test("a running replica finishes its run", async ({ databaseName, startScheduledServer }) => {
    const replica = await startScheduledServer({ ...MARKET, historyDays: 10 });
    await replica.waitUntilIdle();

    await killDuringWrite(databaseName, "flows");

    await replica.waitUntilIdle();
    await expect.poll(() => replica.getJson("/v1/meta"), POLL_OPTIONS).toMatchObject({ pipeline: { status: "OK" } });
  });
});

describe("two servers on one database", () => {
  /** Starts the second server's run in the middle of the first server's. */
  async function runOverlapping(startServer) {
    const second = await startServer();
    const first = await startServer({
      interceptReport: async (request) => {
        if (request === "quotes LISTED 2026-12-08") await second.runPipelineOnce();
      },
    });
    await first.runPipelineOnce();
    return { first, second };
  }

  test("only one runs the pipeline", async ({ startServer }) => {
    const { second } = await runOverlapping(startServer);

    expect(second.requests).toEqual([]);
  });

  test("the second finishes the run of a first that is stopped", async ({ startScheduledServer }) => {
    const pause = pauseRequests("flows LISTED 2026-12-09");
    const first = await startScheduledServer({ interceptReport: pause.interceptReport });
    await pause.waitUntilPaused();
    const second = await startScheduledServer();

    await first.close();

    await expect
      .poll(() => second.getJson("/v1/meta"), POLL_OPTIONS)
      .toMatchObject({ lastDataDate: "2026-12-09", pipeline: { status: "OK" } });
  });

  test.for(["/v1/snapshot", "/v1/stocks/2330"])("both serve the same %s", async (url, { startServer }) => {
    const { first, second } = await runOverlapping(startServer);

    await expect
      .poll(() => second.getJson(url), POLL_OPTIONS)
      .toEqual({ ...(await first.getJson(url)), dataDate: "2026-12-09" });
  });
});

describe("a database outage", () => {
  async function setDatabaseAvailable(databaseName, isAvailable) {
    await runStatement("postgres", `alter database ${databaseName} allow_connections ${isAvailable}`);
    if (isAvailable) return;
    await runStatement("postgres", "select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1", [
      databaseName,
    ]);
  }

  test("calls keep answering", async ({ runServer, databaseName }) => {
    const { app } = await runServer();
    const sendRequests = (firstLimit) =>
      Array.from({ length: 5 }, (_, index) => [
        `/v1/rankings?limit=${firstLimit + index}`,
        "/v1/stocks/2330",
        "/health",
      ])
        .flat()
        .map(async (url) => (await app.inject(url)).statusCode);

    const earlyRequests = sendRequests(1);
    await setDatabaseAvailable(databaseName, false);

    expect(new Set(await Promise.all([...earlyRequests, ...sendRequests(6)]))).toEqual(new Set([200]));
  });

  test("a run that lost its connection is completed by the next run", async ({ startServer, databaseName }) => {
    let outage;
    const server = await startServer({
      interceptReport: async (request) => {
        if (request === "flows LISTED 2026-12-07") await (outage ??= setDatabaseAvailable(databaseName, false));
      },
    });
    await server.runPipelineOnce();
    await setDatabaseAvailable(databaseName, true);

    await server.runPipelineOnce();

    expect(await server.getJson("/v1/meta")).toMatchObject({ historyDayCount: 12, pipeline: { status: "OK" } });
  });

  test("a replica resumes polling for publications", async ({ runServer, databaseName }) => {
    const replica = await runServer({ now: "2026-12-08T23:00" });
    await setDatabaseAvailable(databaseName, false);
    await replica.runPipelineOnce();
    await setDatabaseAvailable(databaseName, true);

    await runServer();

    await expect.poll(() => replica.getJson("/v1/meta"), POLL_OPTIONS).toMatchObject({ lastDataDate: "2026-12-09" });
  });
});

test("a run that loses its lock sends no further request", async ({ runServer, databaseName }) => {
  const { requests } = await runServer({
    interceptReport: async (request) => {
      if (request !== "quotes LISTED 2026-12-08") return;
      await runStatement(
        databaseName,
        `select pg_terminate_backend(pid, 5000) from pg_locks join pg_database on database = oid
         where locktype = 'advisory' and datname = current_database()`,
      );
      // Longer than the lock's heartbeat interval.
      await sleep(1500);
    },
  });

  expect(requests.findLast((request) => request.includes("LISTED"))).toBe("quotes LISTED 2026-12-08");
});

test("closing the server stops a run between two reports", async ({ startServer }) => {
  let closing;
  const server = await startServer({
    interceptReport: (request) => {
      if (request === "quotes LISTED 2026-12-08") closing = server.close();
    },
  });

  await server.runPipelineOnce();
  await closing;

  expect(server.requests.findLast((request) => request.includes("LISTED"))).toBe("quotes LISTED 2026-12-08");
});
