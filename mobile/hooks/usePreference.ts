import type { z } from "zod";
import { useServices } from "@/contexts/services-context";
import { useFilter } from "./useFilter";

/**
 * Like `useFilter`, and the value survives a relaunch. `schema` must give every field a default, which also replaces a
 * stored value that it rejects.
 */
export function usePreference<Value extends object>(
  name: string,
  schema: z.ZodType<Value>,
): [Value, (changes: Partial<Value>) => void] {
  const { preferences } = useServices();
  const parseValue = (stored: unknown): Value => schema.safeParse(stored).data ?? schema.parse({});
  const [value, changeValue] = useFilter(parseValue(preferences.getState().value[name]));

  function changePreference(changes: Partial<Value>): void {
    changeValue(changes);
    // After a failed write, the choice still holds until the screen closes.
    void Promise.allSettled([
      preferences.update((stored) => ({ ...stored, [name]: { ...parseValue(stored[name]), ...changes } })),
    ]);
  }

  return [value, changePreference];
}
