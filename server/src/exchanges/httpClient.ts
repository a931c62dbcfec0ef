import { setTimeout as sleep } from "node:timers/promises";
import ky from "ky";
import PQueue from "p-queue";
import { ExchangeBlockedError } from "./errors";
import type { ExchangeRequest } from "./reportSource";

const DEFAULT_REQUEST_DELAY_MS = 4000;
/** A year of ex-date prices can take more than 30 seconds. */
const DEFAULT_TIMEOUT_MS = 60_000;
const RETRY_LIMIT = 2;
const USER_AGENT = "Mozilla/5.0 (compatible; Lotwise)";

/** These arrive with status 200, or 307 for a block page. */
const BLOCK_PAGE_PATTERN = /FOR SECURITY REASONS|查詢過於頻繁/;
const BUSY_PATTERN = /系統忙碌中|線上人數過多/;

export interface HttpClientOptions {
  /** Replaces the origin of every request, for a mirror or a replay server. */
  origin?: string;
  /** The pause between one response and the next request. Retries wait a multiple of it. */
  requestDelayMs?: number;
  timeoutMs?: number;
}

export type FetchText = (request: ExchangeRequest, signal: AbortSignal) => Promise<string>;

/** Reads the body inside ky's attempt, so that the timeout and the retries cover it too. */
async function fetchWholeResponse(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
  const response = await fetch(input, init);
  const text = await response.text();
  if (BLOCK_PAGE_PATTERN.test(text)) throw new ExchangeBlockedError(`block page with status ${response.status}`);
  if (BUSY_PATTERN.test(text)) throw new Error("the exchange reports that it is busy");
  return new Response(text, { status: response.status });
}

/** Sends one request at a time. Create one client per exchange. */
export function createHttpClient(options: HttpClientOptions = {}): FetchText {
  const { origin, requestDelayMs = DEFAULT_REQUEST_DELAY_MS, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const queue = new PQueue({ concurrency: 1 });
  let nextRequestTime = 0;

  async function sendRequest({ url, searchParams, form }: ExchangeRequest, signal: AbortSignal): Promise<string> {
    const delayMs = nextRequestTime - performance.now();
    if (delayMs > 0) await sleep(delayMs, undefined, { signal });
    try {
      return await ky(origin === undefined ? url : new URL(new URL(url).pathname, origin), {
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
          shouldRetry: ({ error }) => !(error instanceof ExchangeBlockedError) && !signal.aborted,
        },
      }).text();
    } finally {
      nextRequestTime = performance.now() + requestDelayMs;
    }
  }

  return (request, signal) => queue.add(() => sendRequest(request, signal));
}
