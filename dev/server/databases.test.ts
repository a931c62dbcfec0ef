import { afterEach, expect, test as unitTest, vi } from "vitest";
import { createDatabaseIfMissing, runStatement } from "./databases";
import { test } from "./testing/serverTest";

afterEach(() => vi.unstubAllEnvs());

unitTest("a refused connection gives one line with the cause and DATABASE_URL", async () => {
  vi.stubEnv("DATABASE_URL", "postgres://127.0.0.1:1/lotwise");

  await expect(createDatabaseIfMissing("lotwise")).rejects.toThrow(
    /^PostgreSQL at 127.0.0.1:1: connect ECONNREFUSED.*DATABASE_URL=.*$/,
  );
});

test("sample data is never written to a database with exchange data", async ({
  runServer,
  startServer,
  databaseName,
}) => {
  await runServer();
  await runStatement(databaseName, "update reports set source = 'T86/LISTED' where id = 1");

  await expect(startServer()).rejects.toThrow("holds exchange data");
});
