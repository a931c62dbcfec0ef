/** The response is not the requested report. */
export class ReportFormatError extends Error {
  override readonly name = "ReportFormatError";
}

/** The exchange refuses this client. Further requests are reported to prolong the block. */
export class ExchangeBlockedError extends Error {
  override readonly name = "ExchangeBlockedError";
}
