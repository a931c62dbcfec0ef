/** Caches the result of `compute` for as long as its argument is reachable. */
export function memoizeByReference<Argument extends object, Result extends object>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return (argument) => {
    let result = results.get(argument);
    if (!result) {
      result = compute(argument);
      results.set(argument, result);
    }
    return result;
  };
}

/** Caches the result of `compute` for its latest argument only. */
export function memoizeLast<Argument, Result>(compute: (argument: Argument) => Result): (argument: Argument) => Result {
  let last: { argument: Argument; result: Result } | undefined;
  return (argument) => {
    if (!last || last.argument !== argument) last = { argument, result: compute(argument) };
    return last.result;
  };
}

/** Like `memoizeLast`, with one result for each `key`. */
export function memoizeLastByKey<Argument, Key, Result extends object>(
  compute: (argument: Argument, key: Key) => Result,
): (argument: Argument, key: Key) => Result {
  let last: { argument: Argument; results: Map<Key, Result> } | undefined;
  return (argument, key) => {
    if (!last || last.argument !== argument) last = { argument, results: new Map() };
    let result = last.results.get(key);
    if (!result) {
      result = compute(argument, key);
      last.results.set(key, result);
    }
    return result;
  };
}
