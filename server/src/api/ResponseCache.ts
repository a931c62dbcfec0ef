import type { FastifyReply } from "fastify";
import { LRUCache } from "lru-cache";
import { type EncodedJson, encodeJson } from "./encodedJson";
import { type QueueLimits, RequestQueue } from "./RequestQueue";

const BYTES_PER_MEGABYTE = 1024 * 1024;

export type BodyBuilder = (signal: AbortSignal) => object | Promise<object>;

interface ResponseCacheLimits extends QueueLimits {
  maxMegabytes: number;
}

/**
 * Data changes a few times a day, so each distinct response is built, hashed and compressed once. Each cache has its
 * own queue and memory, so one kind of request neither delays nor evicts another.
 */
export class ResponseCache {
  private readonly queue: RequestQueue;
  private readonly responses: LRUCache<string, EncodedJson>;

  constructor({ maxMegabytes, ...queueLimits }: ResponseCacheLimits) {
    this.queue = new RequestQueue(queueLimits);
    this.responses = new LRUCache({
      maxSize: maxMegabytes * BYTES_PER_MEGABYTE,
      // zlib returns a small body as a view of a 16 KB buffer.
      sizeCalculation: ({ gzipped }, key) => gzipped.buffer.byteLength + key.length,
    });
  }

  /** `key` must determine the result of `buildBody`. */
  async getResponse(reply: FastifyReply, key: string, buildBody: BodyBuilder): Promise<EncodedJson> {
    const buildResponse = async (signal: AbortSignal): Promise<EncodedJson> => {
      // An equal request may have been ahead in the queue.
      const response = this.responses.get(key) ?? (await encodeJson(JSON.stringify(await buildBody(signal))));
      this.responses.set(key, response);
      return response;
    };
    return this.responses.get(key) ?? this.queue.runTask(reply, buildResponse);
  }
}
