import { type CancelSignal, MarketApiError } from "@lotwise/core";

const IDLE_TIMEOUT_MS = 10_000;

export type RequestOptions = Omit<RequestInit, "signal"> & { signal?: CancelSignal };

export interface TextResponse {
  status: number;
  headers: Headers;
  text: string;
}

/** Unlike `response.text()`, which resolves with part of the text on Android, the stream rejects after an abort. */
async function readBody({ body }: Response, onProgress: () => void): Promise<string> {
  if (!body) return "";
  const reader = body.getReader();
  const decoder = new TextDecoder();
  const parts: string[] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    onProgress();
    parts.push(decoder.decode(chunk.value, { stream: true }));
  }
  return parts.join("");
}

/** Times out after 10 seconds without progress, so a large body on a slow connection can take longer in total. */
export async function fetchText(url: string, options: RequestOptions = {}): Promise<TextResponse> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  }

  options.signal?.addEventListener("abort", abortRequest);
  try {
    const response = await fetch(url, { ...options, signal: controller.signal });
    restartTimer();
    return { status: response.status, headers: response.headers, text: await readBody(response, restartTimer) };
  } catch (cause) {
    const { pathname } = new URL(url);
    if (options.signal?.aborted) throw new MarketApiError("CANCELED", `${pathname} was canceled`, { cause });
    if (!controller.signal.aborted) throw new MarketApiError("NETWORK", `${pathname} is unreachable`, { cause });
    throw new MarketApiError("TIMEOUT", `${pathname} sent nothing for ${IDLE_TIMEOUT_MS} ms`, { cause });
  } finally {
    clearTimeout(timer);
  }
}
