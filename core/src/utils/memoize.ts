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
