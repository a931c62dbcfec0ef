import { sql } from "kysely";
import type { Database } from "./schema";

/** Any number that no other application on the database uses as an advisory lock. */
const PIPELINE_LOCK_ID = 1_282_372_727;
const HEARTBEAT_INTERVAL_MS = 500;

export interface PipelineLock {
  /** The session that holds the lock. A write through it cannot succeed after the lock is lost. */
  connection: Database;
  /** Aborted when the lock is lost. */
  signal: AbortSignal;
}

/**
 * Runs `task` unless another process holds the lock, and returns whether it ran. PostgreSQL releases the lock of a
 * process that has died or whose heartbeat has stopped.
 */
export async function runWithPipelineLock(
  database: Database,
  task: (lock: PipelineLock) => Promise<void>,
): Promise<boolean> {
  return database.connection().execute(async (connection) => {
    const { rows } = await sql<{ isAcquired: boolean }>`
      select pg_try_advisory_lock(${PIPELINE_LOCK_ID}) as "isAcquired"`.execute(connection);
    if (!rows[0]?.isAcquired) return false;

    const controller = new AbortController();
    const abortTask = (cause: unknown): void => controller.abort(new Error("Pipeline lock lost", { cause }));
    const heartbeat = setInterval(() => void sql`select`.execute(connection).catch(abortTask), HEARTBEAT_INTERVAL_MS);
    try {
      await task({ connection, signal: controller.signal });
      return true;
    } finally {
      clearInterval(heartbeat);
      await sql`select pg_advisory_unlock(${PIPELINE_LOCK_ID})`.execute(connection).catch(abortTask);
    }
  });
}
