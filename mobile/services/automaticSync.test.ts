import { getSyncDelayMs } from "./automaticSync";

const NOW_MS = Date.parse("2026-12-09T09:00:00Z");

function buildState(pipeline, fields = {}) {
  return { status: "OK", publication: null, meta: { publicationId: "a", pipeline }, ...fields };
}

test.each([
  ["a run in 2 minutes", { status: "OK", nextRunAt: "2026-12-09T09:02:00Z" }, 150_000],
  ["a run that is overdue", { status: "OK", nextRunAt: "2026-12-09T08:00:00Z" }, 30_000],
  ["a run in progress", { status: "RUNNING", nextRunAt: "2026-12-09T10:00:00Z" }, 30_000],
  ["a run tomorrow", { status: "OK", nextRunAt: "2026-12-10T09:00:00Z" }, 900_000],
  ["no scheduled run", { status: "OK", nextRunAt: null }, 900_000],
])("the delay follows %s", (_name, pipeline, expected) => {
  expect(getSyncDelayMs(buildState(pipeline), 0, NOW_MS)).toBe(expected);
});

test("a snapshot of another publication than the server's is replaced after 30 seconds", () => {
  const state = buildState({ status: "OK", nextRunAt: null }, { publication: { publicationId: "older" } });

  expect(getSyncDelayMs(state, 0, NOW_MS)).toBe(30_000);
});

test("retries back off up to 5 minutes", () => {
  const state = { status: "ERROR", meta: null };

  const delaysMs = [0, 1, 2, 3, 4, 5].map((retryCount) => getSyncDelayMs(state, retryCount, NOW_MS));

  expect(delaysMs).toEqual([30_000, 60_000, 120_000, 240_000, 300_000, 300_000]);
});
