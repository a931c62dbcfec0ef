import { createHash } from "node:crypto";
import { promisify } from "node:util";
import { constants, createGunzip, gunzip, gzip } from "node:zlib";
import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyReply } from "fastify";

/** Short matches are rarely worth encoding in columns of numbers. This makes a snapshot 2% smaller at the same speed. */
const GZIP_OPTIONS = { strategy: constants.Z_FILTERED };

const compress = promisify(gzip);
const decompress = promisify(gunzip);

/** A response body in the form that is cached and sent. */
export interface EncodedJson {
  etag: string;
  gzipped: Buffer;
}

export async function encodeJson(json: string): Promise<EncodedJson> {
  const bytes = Buffer.from(json);
  // Weak, because both content encodings share it.
  const etag = `W/"${createHash("sha1").update(bytes).digest("base64url")}"`;
  return { etag, gzipped: await compress(bytes, GZIP_OPTIONS) };
}

export async function decodeJson({ gzipped }: EncodedJson): Promise<string> {
  return (await decompress(gzipped)).toString();
}

/** A client that does not accept gzip gets a stream, so that a slow one holds no uncompressed body in memory. */
export async function sendEncodedJson(reply: FastifyReply, { etag, gzipped }: EncodedJson): Promise<void> {
  reply.headers({
    "content-type": "application/json; charset=utf-8",
    "cache-control": "public, no-cache",
    vary: "accept-encoding",
    etag,
  });
  const acceptsGzip = negotiate(reply.request.headers["accept-encoding"] ?? "", ["gzip"]) === "gzip";
  if (acceptsGzip) await reply.header("content-encoding", "gzip").send(gzipped);
  else await reply.send(createGunzip().end(gzipped));
}
