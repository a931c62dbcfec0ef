import { performance } from "node:perf_hooks";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import type { Computation } from "@lotwise/core";

const SLICE_DURATION_MS = 5;
const MAX_YIELD_DURATION_MS = 20;

/**
 * Resolves after an event loop iteration without I/O events. A single iteration would not do: Node accepts one
 * connection in each, so a burst of connections would wait for as many slices of work.
 */
export async function yieldToRequests(): Promise<void> {
  const endTime = performance.now() + MAX_YIELD_DURATION_MS;
  let eventCount: number;
  do {
    eventCount = performance.nodeTiming.uvMetricsInfo.events;
    await yieldToEventLoop();
  } while (performance.nodeTiming.uvMetricsInfo.events > eventCount && performance.now() < endTime);
}

/** Runs `computation` while the server keeps answering requests. Rejects once `signal` is aborted. */
export async function runInSlices<Result>(computation: Computation<Result>, signal?: AbortSignal): Promise<Result> {
  for (;;) {
    signal?.throwIfAborted();
    const sliceEndTime = performance.now() + SLICE_DURATION_MS;
    do {
      const step = computation.next();
      if (step.done) return step.value;
    } while (performance.now() < sliceEndTime);
    await yieldToRequests();
  }
}
