/** Resolves after `durationMs`, or never for Infinity. Like a native body stream, it rejects on an abort. */
function waitForChunk(durationMs: number, signal: AbortSignal) {
  return new Promise((resolve, reject) => {
    if (durationMs !== Infinity) setTimeout(resolve, durationMs);
    signal.onabort = () => reject(new Error("The operation was aborted."));
  });
}

function createResponse({ status = 200, headers = {}, text, chunkSize = Infinity, chunkDelayMs = 0 }, signal) {
  const bytes = Buffer.from(text);
  let offset = 0;
  async function read() {
    if (offset >= bytes.length) return { done: true };
    if (chunkDelayMs > 0) await waitForChunk(chunkDelayMs, signal);
    const value = bytes.subarray(offset, offset + chunkSize);
    offset += chunkSize;
    return { done: false, value };
  }
  return { status, headers: new Map(Object.entries(headers)), body: { getReader: () => ({ read }) } };
}

/** Replaces `fetch`. `describeResponse` gets the URL, and returns the options of `createResponse`. */
export function stubFetch(describeResponse) {
  globalThis.fetch = jest.fn(async (url, { signal }) => createResponse(await describeResponse(new URL(url)), signal));
}
