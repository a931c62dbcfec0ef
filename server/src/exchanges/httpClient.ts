import { setTimeout as sleep } from "node:timers/promises";
import ky from "ky";
import PQueue from "p-queue";
import { ExchangeBlockedError, ReportFormatError } from "./errors";
import { readReportBody } from "./httpResponse";
import type { ExchangeRequest } from "./reportSource";

const DEFAULT_REQUEST_DELAY_MS = 4000;
/** A year of ex-date prices can take more than 30 seconds. */
const DEFAULT_TIMEOUT_MS = 60_000;
const RETRY_LIMIT = 2;
const USER_AGENT = "Mozilla/5.0 (compatible; Lotwise)";

export interface HttpClientOptions {
  /** Replaces the origin of every request, for a mirror or a replay server. */
  origin?: string;
  /** The pause between one response and the next request. Retries wait a multiple of it. */
  requestDelayMs?: number;
  timeoutMs?: number;
}

export type FetchBody = (request: ExchangeRequest, signal: AbortSignal) => Promise<Buffer>;

/** Reads the body inside ky's attempt, so that the timeout and the retries cover it too. */
async function fetchWholeResponse(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
  try {
    return new Response(await readReportBody(await fetch(input, init)));
  } catch (error) {
    // fetch reports every network error, before or within the body, as a TypeError.
    if (!(error instanceof TypeError)) throw error;
    throw new ExchangeBlockedError("connection failed", { cause: error.cause ?? error, isAmbiguous: true });
  }
}

/** For one request. A transient failure is retried up to the limit, and an ambiguous refusal once. */
function createRetryPredicate(signal: AbortSignal): (state: { error: Error }) => boolean {
  let hasBeenRefused = false;
  return ({ error }) => {
    if (signal.aborted || hasBeenRefused || error instanceof ReportFormatError) return false;
    if (!(error instanceof ExchangeBlockedError)) return true;
    hasBeenRefused = true;
    return error.isAmbiguous;
  };
}

/** Sends one request at a time. Create one client per exchange. */
export function createHttpClient(options: HttpClientOptions = {}): FetchBody {
  const { origin, requestDelayMs = DEFAULT_REQUEST_DELAY_MS, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const queue = new PQueue({ concurrency: 1 });
  let nextRequestTime = 0;

  async function sendRequest({ url, searchParams, form }: ExchangeRequest, signal: AbortSignal): Promise<Buffer> {
    const delayMs = nextRequestTime - performance.now();
    if (delayMs > 0) await sleep(delayMs, undefined, { signal });
    try {
      const response = await ky(origin === undefined ? url : new URL(new URL(url).pathname, origin), {
        method: form ? "post" : "get",
        searchParams,
        body: form && new URLSearchParams(form),
        headers: { "user-agent": USER_AGENT },
        redirect: "manual",
        timeout: timeoutMs,
        signal,
        fetch: fetchWholeResponse,
        retry: {
          limit: RETRY_LIMIT,
          methods: ["get", "post"],
          delay: (attemptCount) => attemptCount * requestDelayMs,
          shouldRetry: createRetryPredicate(signal),
        },
      });
      return Buffer.from(await response.arrayBuffer());
    } finally {
      nextRequestTime = performance.now() + requestDelayMs;
    }
  }

  return (request, signal) => queue.add(() => sendRequest(request, signal));
}
