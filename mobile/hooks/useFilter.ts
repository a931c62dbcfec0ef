import { useReducer } from "react";

/** An object state whose setter merges the given fields. */
export function useFilter<Filter extends object>(initialFilter: Filter): [Filter, (changes: Partial<Filter>) => void] {
  return useReducer((filter: Filter, changes: Partial<Filter>) => ({ ...filter, ...changes }), initialFilter);
}
