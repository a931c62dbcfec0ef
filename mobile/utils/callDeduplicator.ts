type RunOnce<Result> = (key: string, startCall: () => Promise<Result>) => Promise<Result>;

/** Returns a function with which concurrent calls of one `key` share the first one's promise. */
export function createCallDeduplicator<Result>(): RunOnce<Result> {
  const runningCalls = new Map<string, Promise<Result>>();
  return (key, startCall) => {
    const call = runningCalls.get(key) ?? startCall().finally(() => runningCalls.delete(key));
    runningCalls.set(key, call);
    return call;
  };
}
