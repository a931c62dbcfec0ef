/** The response is not the requested report. */
export class ReportFormatError extends Error {
  override readonly name = "ReportFormatError";
}

/** The exchange refuses this client. Further requests are reported to prolong the block. */
export class ExchangeBlockedError extends Error {
  override readonly name = "ExchangeBlockedError";
  /** The delay that the response's Retry-After header asks for. */
  readonly retryAfterMs: number | null;
  /** True for a failure that also occurs without a block. The HTTP client retries it once. */
  readonly isAmbiguous: boolean;

  constructor(message: string, options: ErrorOptions & { retryAfterMs?: number | null; isAmbiguous?: boolean } = {}) {
    super(message, options);
    this.retryAfterMs = options.retryAfterMs ?? null;
    this.isAmbiguous = options.isAmbiguous ?? false;
  }
}
