import { once } from "node:events";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { test } from "@lotwise/dev/server/testing/serverTest";
import { expect, onTestFinished } from "vitest";

const SCREEN_BODY = JSON.stringify({ logic: "AND", conditions: [{ type: "ALL_THREE" }] });
const SCREEN_HEADERS = [
  "POST /v1/screen HTTP/1.1",
  "host: localhost",
  "content-type: application/json",
  `content-length: ${SCREEN_BODY.length}`,
  "\r\n",
].join("\r\n");

async function openConnection(app) {
  await app.listen({ host: "127.0.0.1", port: 0 });
  const socket = connect(app.server.address().port, "127.0.0.1");
  onTestFinished(() => void socket.destroy());
  await once(app.server, "connection");
  return socket;
}

test("shutdown closes a connection that never sent a request", async ({ runServer }) => {
  const { app } = await runServer();
  const socket = await openConnection(app);

  await app.close();

  expect(await text(socket)).toBe("");
});

test("shutdown answers a request in progress and then closes its connection", async ({ runServer }) => {
  const { app } = await runServer();
  const socket = await openConnection(app);
  socket.write(SCREEN_HEADERS);
  await once(app.server, "request");
  const closing = app.close();
  await expect.poll(() => app.server.listening).toBe(false);

  socket.write(SCREEN_BODY);
  await closing;

  expect(await text(socket)).toMatch(/^HTTP\/1.1 200 OK/);
});
