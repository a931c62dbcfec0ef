import { normalizeIP } from "@fastify/rate-limit";
import type { FastifyReply } from "fastify";
import PQueue from "p-queue";
import { yieldToRequests } from "../runInSlices";
import { HttpError } from "./errors";

const RETRY_AFTER_SECONDS = 2;
/** The status that nginx logs for a closed connection. No client receives it. */
const CLIENT_CLOSED_STATUS = 499;

/** Both count the running task too. */
export interface QueueLimits {
  maxTaskCount: number;
  maxTaskCountPerClient: number;
}

/** Fastify's `request.signal` does not serve: it also aborts when a request's body has been read. */
function createDisconnectSignal({ raw: response }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const abort = (): void => controller.abort(new HttpError(CLIENT_CLOSED_STATUS, "The client closed the connection"));
  if (response.destroyed) abort();
  else response.once("close", abort);
  return controller.signal;
}

function rejectRequest(reply: FastifyReply, statusCode: number, message: string): never {
  reply.header("retry-after", RETRY_AFTER_SECONDS);
  throw new HttpError(statusCode, `${message}; retry in ${RETRY_AFTER_SECONDS} seconds`);
}

/** Runs the CPU-bound tasks of requests one at a time. */
export class RequestQueue {
  private readonly limits: QueueLimits;
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly taskCountsByClient = new Map<string, number>();

  constructor(limits: QueueLimits) {
    this.limits = limits;
  }

  /**
   * A client's first task runs before another client's second, so a flood delays only its sender. When the client
   * disconnects, a waiting task is removed and a running one has its `signal` aborted.
   */
  async runTask<Result>(reply: FastifyReply, task: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    const signal = createDisconnectSignal(reply);
    // A closed socket has no address.
    signal.throwIfAborted();
    const client = normalizeIP(reply.request.ip);
    const clientTaskCount = this.taskCountsByClient.get(client) ?? 0;
    if (clientTaskCount >= this.limits.maxTaskCountPerClient) {
      rejectRequest(reply, 429, `This address has ${clientTaskCount} requests in the queue`);
    }
    if (this.queue.size + this.queue.pending >= this.limits.maxTaskCount) {
      rejectRequest(reply, 503, `The queue is full with ${this.limits.maxTaskCount} requests`);
    }

    this.changeTaskCount(client, 1);
    try {
      const startTask = async (): Promise<Result> => {
        // Requests that need no queue are answered between two tasks.
        await yieldToRequests();
        signal.throwIfAborted();
        return task(signal);
      };
      return await this.queue.add(startTask, { signal, priority: -clientTaskCount });
    } finally {
      this.changeTaskCount(client, -1);
    }
  }

  private changeTaskCount(client: string, change: number): void {
    const taskCount = (this.taskCountsByClient.get(client) ?? 0) + change;
    if (taskCount === 0) this.taskCountsByClient.delete(client);
    else this.taskCountsByClient.set(client, taskCount);
  }
}
