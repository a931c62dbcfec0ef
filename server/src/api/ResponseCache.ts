import { createHash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyReply } from "fastify";
import { LRUCache } from "lru-cache";

const MAX_ENTRY_COUNT = 5000;
const MAX_TOTAL_BYTES = 96 * 1024 * 1024;

const compress = promisify(gzip);

interface CachedResponse {
  body: Buffer;
  gzippedBody: Promise<Buffer>;
  etag: string;
}

/** Data changes a few times a day, so each distinct response is serialized, hashed and compressed once. */
export class ResponseCache {
  private readonly responses = new LRUCache<string, CachedResponse>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_TOTAL_BYTES,
    sizeCalculation: ({ body }, key) => body.length + key.length,
  });

  /** Sets the headers on `reply` and returns the body to send. `key` must determine the result of `buildJson`. */
  prepareReply(reply: FastifyReply, key: string, buildJson: () => string): Buffer | Promise<Buffer> {
    const response = this.responses.get(key) ?? this.addResponse(key, buildJson());
    reply.headers({
      "content-type": "application/json; charset=utf-8",
      "cache-control": "public, no-cache",
      vary: "accept-encoding",
      etag: response.etag,
    });
    if (negotiate(reply.request.headers["accept-encoding"] ?? "", ["gzip"]) !== "gzip") return response.body;
    reply.header("content-encoding", "gzip");
    return response.gzippedBody;
  }

  private addResponse(key: string, json: string): CachedResponse {
    const body = Buffer.from(json);
    // Weak, because both encodings share it.
    const etag = `W/"${createHash("sha1").update(body).digest("base64url")}"`;
    const response = { body, etag, gzippedBody: compress(body) };
    this.responses.set(key, response);
    return response;
  }
}
