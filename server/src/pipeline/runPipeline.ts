import { addMinutes } from "date-fns/addMinutes";
import { min } from "date-fns/min";
import { loadCalendar } from "../database/calendar";
import { loadRetryTimes } from "../database/exchangeBlocks";
import { type PipelineLock, runWithPipelineLock } from "../database/pipelineLock";
import { loadPipelineState, type PipelineState, savePipelineState } from "../database/pipelineState";
import { listReports } from "../database/reports";
import { describeError } from "../describeError";
import type { PipelineDependencies } from "./dependencies";
import { PipelineRun } from "./PipelineRun";
import { getNextRunAt, isRunDue } from "./schedule";

/** From a run's deadline to the next scheduled run: enough for a request with its retries, and a publication. */
const DEADLINE_MARGIN_MINUTES = 5;
const FAILED_RUN_RETRY_MINUTES = 3;

/**
 * A `STARTUP` run publishes the recent days, then fills older ones until the next scheduled run. A `SCHEDULED` run
 * does the same, unless another process has made it since it became due. A `WHOLE_HISTORY` run requests all days at
 * once and has no deadline.
 */
export type RunMode = "STARTUP" | "SCHEDULED" | "WHOLE_HISTORY";

async function runAndRecordState(dependencies: PipelineDependencies, lock: PipelineLock, mode: RunMode): Promise<void> {
  const { database, clock, logger, signal } = dependencies;
  const previousState = await loadPipelineState(lock.connection);
  const lastRunAt = clock();
  if (mode === "SCHEDULED" && !isRunDue(previousState, lastRunAt)) return;
  const saveState = (changes: Partial<PipelineState>): Promise<void> =>
    savePipelineState(lock.connection, { ...previousState, lastRunAt, dueAt: null, ...changes });

  await saveState({ status: "RUNNING" });
  try {
    const nextRunAt = getNextRunAt(await loadCalendar(database), lastRunAt);
    const run = new PipelineRun(dependencies, {
      lock,
      storedReports: await listReports(database),
      retryTimes: await loadRetryTimes(database),
      deadline: mode === "WHOLE_HISTORY" ? undefined : addMinutes(nextRunAt, -DEADLINE_MARGIN_MINUTES),
    });
    if (mode === "WHOLE_HISTORY") {
      await run.updateWholeHistory();
    } else {
      await run.updateRecentDays();
      await saveState(run.getStatus());
      await run.fillOlderDays(() => saveState(run.getStatus()));
    }
    const { status, reports } = run.getStatus();
    await saveState({ status, reports, dueAt: min([nextRunAt, run.postponedUntil ?? nextRunAt]) });
    logger.info(`Pipeline run ended with status ${status}`);
  } catch (error) {
    signal.throwIfAborted();
    logger.error({ err: error }, `Pipeline run failed: ${describeError(error)}`);
    await saveState({ status: "ERROR", dueAt: addMinutes(clock(), FAILED_RUN_RETRY_MINUTES) });
  }
}

/**
 * Returns whether the run recorded a result. Never rejects: an interrupted run stays due, and the next one continues
 * from what is stored.
 */
export async function runPipeline(dependencies: PipelineDependencies, mode: RunMode): Promise<boolean> {
  const { database, logger } = dependencies;
  try {
    const hasRun = await runWithPipelineLock(database, (lock) => {
      const signal = AbortSignal.any([dependencies.signal, lock.signal]);
      return runAndRecordState({ ...dependencies, signal }, { ...lock, signal }, mode);
    });
    if (!hasRun) logger.debug("Pipeline run skipped: another process holds the lock");
    return hasRun;
  } catch (error) {
    if (dependencies.signal.aborted) logger.info("Pipeline run stopped for shutdown");
    else logger.error(`Pipeline run interrupted: ${describeError(error)}`);
    return false;
  }
}
