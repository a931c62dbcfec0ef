/** A long calculation that yields between short steps, so that a server can answer requests or abandon it. */
export type Computation<Result> = Generator<void, Result, void>;

export function runToCompletion<Result>(computation: Computation<Result>): Result {
  let step = computation.next();
  while (!step.done) step = computation.next();
  return step.value;
}
