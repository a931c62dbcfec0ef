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
  headers: Record<string, string>;
  body: Buffer;
}

interface ResponseSource {
  buildJson: () => string;
  isGzipped: boolean;
}

/** Data changes a few times a day, so each distinct response is serialized, hashed and compressed once. */
export class ResponseCache {
  private readonly buildQueue = new PQueue({ concurrency: 1 });
  private readonly responses = new LRUCache<string, CachedResponse, ResponseSource>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_TOTAL_BYTES,
    sizeCalculation: ({ body }, key) => body.length + key.length,
    fetchMethod: (_key, _staleResponse, { context }) => this.buildResponse(context),
    // A request still gets its response when the entry is evicted while it is being built.
    ignoreFetchAbort: true,
  });

  /** Sets the headers on `reply` and returns the body to send. `key` must determine the result of `buildJson`. */
  async prepareReply(reply: FastifyReply, key: string, buildJson: () => string): Promise<Buffer> {
    const encoding = negotiate(reply.request.headers["accept-encoding"] ?? "", ["gzip"]) ?? "identity";
    const context = { buildJson, isGzipped: encoding === "gzip" };
    const { headers, body } = await this.responses.forceFetch(`${encoding} ${key}`, { context });
    reply.headers(headers);
    return body;
  }

  private async buildResponse({ buildJson, isGzipped }: ResponseSource): Promise<CachedResponse> {
    // One per event loop iteration, so that a burst of uncached requests does not delay the cached ones.
    const json = await this.buildQueue.add(async () => {
      await yieldToEventLoop();
      return Buffer.from(buildJson());
    });
    const headers = {
      "content-type": "application/json; charset=utf-8",
      "cache-control": "public, no-cache",
      vary: "accept-encoding",
      // Weak, because both encodings share it.
      etag: `W/"${createHash("sha1").update(json).digest("base64url")}"`,
    };
    if (!isGzipped) return { headers, body: json };
    return { headers: { ...headers, "content-encoding": "gzip" }, body: await compress(json) };
  }
}
