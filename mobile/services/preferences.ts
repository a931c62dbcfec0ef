import { z } from "zod";
import { UserDataStore } from "./UserDataStore";

/** Filters and chart choices, by name. Each reader validates its own value, so one that changes shape loses no other. */
export type Preferences = Record<string, unknown>;

export function createPreferenceStore(): UserDataStore<Preferences> {
  return new UserDataStore("user/preferences/v1", z.record(z.string(), z.unknown()), {});
}
