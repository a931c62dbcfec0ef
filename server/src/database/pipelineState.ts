import type { PipelineStatus, ReportStatus } from "@lotwise/core";
import type { Database } from "./schema";

export interface PipelineState {
  status: PipelineStatus;
  lastRunAt: Date | null;
  /** When the next run starts. Null while the last one is unfinished, so that any process may resume it. */
  dueAt: Date | null;
  reports: ReportStatus[];
}

/** A server runs the pipeline at start-up, so a database without a state is about to have its first run. */
export const INITIAL_PIPELINE_STATE: PipelineState = { status: "RUNNING", lastRunAt: null, dueAt: null, reports: [] };

export async function loadPipelineState(database: Database): Promise<PipelineState> {
  const state = await database
    .selectFrom("pipelineState")
    .select(["status", "lastRunAt", "dueAt", "reports"])
    .executeTakeFirst();
  return state ?? INITIAL_PIPELINE_STATE;
}

export async function savePipelineState(database: Database, state: PipelineState): Promise<void> {
  const row = { ...state, reports: JSON.stringify(state.reports) };
  await database
    .insertInto("pipelineState")
    .values(row)
    .onConflict((conflict) => conflict.column("isSingleton").doUpdateSet(row))
    .execute();
}
