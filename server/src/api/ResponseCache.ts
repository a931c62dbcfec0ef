import { createHash } from "node:crypto";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyReply } from "fastify";
import { LRUCache } from "lru-cache";
import PQueue from "p-queue";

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
  private readonly buildQueue = new PQueue({ concurrency: 1 });
  private readonly responses = new LRUCache<string, CachedResponse>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_TOTAL_BYTES,
    sizeCalculation: ({ body }, key) => body.length + key.length,
  });

  /** Sets the headers on `reply` and returns the body to send. `key` must determine the result of `buildJson`. */
  async prepareReply(reply: FastifyReply, key: string, buildJson: () => string): Promise<Buffer> {
    const response = this.responses.get(key) ?? (await this.buildResponse(key, buildJson));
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

  /** One per event loop iteration, so that a burst of uncached requests does not delay cached ones or new connections. */
  private buildResponse(key: string, buildJson: () => string): Promise<CachedResponse> {
    return this.buildQueue.add(async () => {
      await yieldToEventLoop();
      return this.responses.get(key) ?? this.addResponse(key, buildJson());
    });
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
