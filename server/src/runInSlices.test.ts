import { once } from "node:events";
import { connect, createServer } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { runInSlices } from "./runInSlices";

/** Each step outlasts a slice. Returns the count of steps. */
function* computeUntil(isDone) {
  let stepCount = 0;
  for (; !isDone(); stepCount += 1) {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 6);
    yield;
  }
  return stepCount;
}

test("a computation rejects with the reason of its aborted signal", async () => {
  const controller = new AbortController();
  const result = runInSlices(
    computeUntil(() => false),
    controller.signal,
  );

  controller.abort(new Error("Stopped"));

  await expect(result).rejects.toThrow("Stopped");
});

test("200 waiting connections are accepted in under 100 slices of a computation", async () => {
  let connectionCount = 0;
  const server = createServer(() => (connectionCount += 1)).listen(0, "127.0.0.1");
  await once(server, "listening");
  const sockets = Array.from({ length: 200 }, () => connect(server.address().port, "127.0.0.1"));
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    server.close();
  });

  expect(await runInSlices(computeUntil(() => connectionCount === 200))).toBeLessThan(100);
});
