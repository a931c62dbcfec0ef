// Values for the `interceptReport` option of a test server. Each applies to the requests that start with `prefix`.
import { once } from "node:events";
import { vi } from "vitest";

export function failRequests(prefix: string, error = new Error("status 520")) {
  return (request) => {
    if (request.startsWith(prefix)) throw error;
  };
}

export function replaceRecords(prefix: string, getRecords) {
  return (request, { records }) => (request.startsWith(prefix) ? { records: getRecords(records) } : undefined);
}

/** Changes the records of 2330, and those that belong to no security. */
export function editRecords(prefix: string, fields: object) {
  return replaceRecords(prefix, (records) =>
    records.map((record) => ((record.code ?? "2330") === "2330" ? { ...record, ...fields } : record)),
  );
}

/** Leaves the requests unanswered until `resume` is called or the run is stopped. */
export function pauseRequests(prefix: string) {
  let isPaused = false;
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  return {
    resume,
    waitUntilPaused: () => vi.waitUntil(() => isPaused, { timeout: 40_000 }),
    async interceptReport(request, _report, signal) {
      if (!request.startsWith(prefix)) return;
      isPaused = true;
      await Promise.race([resumed, once(signal, "abort")]);
    },
  };
}

export function listErrors(meta): string[] {
  return meta.pipeline.reports.filter(({ status }) => status === "ERROR").map(({ message }) => message);
}
