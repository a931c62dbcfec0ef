import { runWithPipelineLock } from "../database/connection";
import { loadPipelineState, savePipelineState } from "../database/pipelineState";
import { describeError } from "../describeError";
import type { PipelineDependencies } from "./dependencies";
import { ingestAndPublish } from "./ingestAndPublish";
import { getPipelineStatus } from "./reportStatus";

async function runAndRecordState(dependencies: PipelineDependencies): Promise<void> {
  const { database, clock, logger, signal } = dependencies;
  const previousState = await loadPipelineState(database);
  const lastRunAt = clock();
  await savePipelineState(database, { ...previousState, status: "RUNNING", lastRunAt });
  try {
    const reports = await ingestAndPublish(dependencies);
    const status = getPipelineStatus(reports);
    await savePipelineState(database, { status, lastRunAt, reports });
    logger.info(`Pipeline run ended with status ${status}`);
  } catch (error) {
    await savePipelineState(
      database,
      signal.aborted ? previousState : { ...previousState, status: "ERROR", lastRunAt },
    );
    throw error;
  }
}

/** Never rejects: a failure is logged and recorded, and the next run resumes from what is stored. */
export async function runPipeline(dependencies: PipelineDependencies): Promise<void> {
  const { database, logger, signal } = dependencies;
  try {
    const hasRun = await runWithPipelineLock(database, () => runAndRecordState(dependencies));
    if (!hasRun) logger.info("Pipeline run skipped: another process holds the lock");
  } catch (error) {
    if (signal.aborted) logger.info("Pipeline run stopped for shutdown");
    else logger.error({ err: error }, `Pipeline run failed: ${describeError(error)}`);
  }
}
