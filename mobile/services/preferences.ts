import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { parseJson } from "@/utils/parseJson";
import { Store } from "./Store";

const STORAGE_KEY = "user/preferences/v1";

/** Each reader validates its own value, so one that changes shape loses no other. */
const preferencesSchema = z.record(z.string(), z.unknown());

/**
 * Filters and chart choices, by name. Unlike a `UserDataStore`, it never refuses a change: unreadable text is
 * overwritten, and after a failed write the choice holds until the app closes.
 */
export class PreferenceStore extends Store<z.infer<typeof preferencesSchema>> {
  async load(): Promise<void> {
    const text = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
    this.setState(parseJson(text, preferencesSchema) ?? {});
  }

  setValue(name: string, value: unknown): void {
    this.setState({ [name]: value });
    void Promise.allSettled([AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(this.getState()))]);
  }
}

export function createPreferenceStore(): PreferenceStore {
  return new PreferenceStore({});
}
