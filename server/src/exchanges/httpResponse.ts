// Tells a report from a refusal, a transient failure and an oversized body.
import { ExchangeBlockedError, ReportFormatError } from "./errors";

/** The largest report has about 5 MB. */
const MAX_BODY_BYTES = 20_000_000;
/** A longer body is a report, whose remarks can contain any words. */
const MAX_MESSAGE_PAGE_BYTES = 20_000;
/** Bounds the effect of a mistaken header. */
const MAX_RETRY_AFTER_MS = 24 * 60 * 60 * 1000;

const REFUSAL_STATUSES = [307, 308, 403, 428, 429];
/** TPEx also sends this status now and then to a client that it has not blocked. */
const AMBIGUOUS_REFUSAL_STATUS = 403;
/** These arrive with status 200 too. */
const REFUSAL_MESSAGES = ["FOR SECURITY REASONS", "查詢過於頻繁", "Overrun"];
const BUSY_MESSAGES = ["系統忙碌中", "線上人數過多"];

/** The header is a count of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null): number | null {
  if (header === null) return null;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : null;
}

/** Counts the bytes after decompression. Leaving the loop closes the connection. */
async function readLimitedBody(response: Response): Promise<Buffer<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) throw new ReportFormatError(`body exceeds ${MAX_BODY_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function findMessage(body: Buffer, messages: readonly string[]): string | undefined {
  return body.length > MAX_MESSAGE_PAGE_BYTES ? undefined : messages.find((message) => body.includes(message));
}

export async function readReportBody(response: Response): Promise<Buffer<ArrayBuffer>> {
  const { status } = response;
  const retryAfterMs = parseRetryAfterMs(response.headers.get("retry-after"));
  if (REFUSAL_STATUSES.includes(status) || (!response.ok && retryAfterMs !== null)) {
    await response.body?.cancel();
    const isAmbiguous = status === AMBIGUOUS_REFUSAL_STATUS && retryAfterMs === null;
    throw new ExchangeBlockedError(`request refused with status ${status}`, { retryAfterMs, isAmbiguous });
  }

  const body = await readLimitedBody(response);
  const refusalMessage = findMessage(body, REFUSAL_MESSAGES);
  if (refusalMessage) throw new ExchangeBlockedError(`block page with "${refusalMessage}"`, { retryAfterMs });
  if (findMessage(body, BUSY_MESSAGES)) throw new Error("the exchange reports that it is busy");
  if (!response.ok) throw new Error(`request failed with status ${status}`);
  return body;
}
