import { useMemo } from "react";
import type { z } from "zod";
import { useServices } from "@/contexts/services-context";
import { useStore } from "./useStore";

function parsePreference<Value>(schema: z.ZodType<Value>, storedValue: unknown): Value {
  return schema.safeParse(storedValue).data ?? schema.parse({});
}

/**
 * An object state that survives a relaunch and is shared by every reader of `name`. The setter merges the given fields.
 * `schema` must give every field a default. The defaults also replace a stored value that `schema` rejects.
 */
export function usePreference<Value extends object>(
  name: string,
  schema: z.ZodType<Value>,
): [Value, (changes: Partial<Value>) => void] {
  const { preferences } = useServices();
  const storedValue = useStore(preferences, (state) => state[name]);
  const value = useMemo(() => parsePreference(schema, storedValue), [schema, storedValue]);

  function changePreference(changes: Partial<Value>): void {
    preferences.setValue(name, { ...parsePreference(schema, preferences.getState()[name]), ...changes });
  }

  return [value, changePreference];
}
