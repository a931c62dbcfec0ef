/** One line with the error's message and those of its causes. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // Node reports a refused connection to a host with several addresses as an AggregateError without a message.
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  if (error.cause === undefined) return error.message;
  const cause = describeError(error.cause);
  return (error.message.includes(cause) ? error.message : `${error.message}: ${cause}`).replace(/\s+/g, " ");
}
