import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import type { Computation } from "@lotwise/core";

/** Short, because Node accepts one new connection per event loop iteration. */
const SLICE_DURATION_MS = 2;

/** Runs `computation` while the server keeps answering requests. Rejects once `signal` is aborted. */
export async function runInSlices<Result>(computation: Computation<Result>, signal?: AbortSignal): Promise<Result> {
  for (;;) {
    signal?.throwIfAborted();
    const sliceEndTime = performance.now() + SLICE_DURATION_MS;
    do {
      const step = computation.next();
      if (step.done) return step.value;
    } while (performance.now() < sliceEndTime);
    await yieldToEventLoop();
  }
}
