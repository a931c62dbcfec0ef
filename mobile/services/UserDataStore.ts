import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { Store } from "./Store";

export class UnreadableDataError extends Error {
  override readonly name = "UnreadableDataError";
}

interface UserDataState<Value> {
  value: Value;
  /** The stored text could not be read or parsed. It is left as it is, and `value` is the default. */
  isUnreadable: boolean;
}

/** A storage key, and the schema that converts its JSON to the current form of the value. */
interface StoredFormat<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

/** One value that the user created. A change shows at once, and is rolled back when its write fails. */
export class UserDataStore<Value> extends Store<UserDataState<Value>> {
  private readonly key: string;
  private readonly schema: z.ZodType<Value>;
  private readonly defaultValue: Value;
  private readonly formats: readonly StoredFormat<Value>[];
  private lastUpdate: Promise<unknown> = Promise.resolve();

  /** `earlierFormats`, newest first, are read until the first write to `key`. They are never written. */
  constructor(key: string, schema: z.ZodType<Value>, defaultValue: Value, earlierFormats: StoredFormat<Value>[] = []) {
    super({ value: defaultValue, isUnreadable: false });
    this.key = key;
    this.schema = schema;
    this.defaultValue = defaultValue;
    this.formats = [{ key, schema }, ...earlierFormats];
  }

  async load(): Promise<void> {
    try {
      this.setState({ value: await this.readValue(), isUnreadable: false });
    } catch {
      this.setState({ value: this.defaultValue, isUnreadable: true });
    }
  }

  /**
   * Updates run one after another, each on the result of the one before. Rejects when `getNextValue` or
   * the write fails.
   */
  update(getNextValue: (value: Value) => Value): Promise<void> {
    const update = this.lastUpdate.then(async () => {
      // The earlier failure may have been a transient read error.
      if (this.getState().isUnreadable) await this.load();
      if (this.getState().isUnreadable) throw new UnreadableDataError(`The value of "${this.key}" cannot be read`);
      await this.writeValue(getNextValue(this.getState().value));
    });
    this.lastUpdate = Promise.allSettled([update]);
    return update;
  }

  /** Moves unreadable text to a backup key, so that the user can start again without destroying it. */
  async archiveUnreadableValue(): Promise<void> {
    for (const { key } of this.formats) {
      const text = await AsyncStorage.getItem(key);
      if (text !== null) await AsyncStorage.setItem(`${key}/unreadable/${Date.now()}`, text);
      await AsyncStorage.removeItem(key);
    }
    await this.load();
  }

  private async readValue(): Promise<Value> {
    for (const { key, schema } of this.formats) {
      const text = await AsyncStorage.getItem(key);
      if (text !== null) return schema.parse(JSON.parse(text));
    }
    return this.defaultValue;
  }

  private async writeValue(value: Value): Promise<void> {
    const previousValue = this.getState().value;
    const text = JSON.stringify(this.schema.parse(value));
    this.setState({ value });
    try {
      await AsyncStorage.setItem(this.key, text);
    } catch (error) {
      this.setState({ value: previousValue });
      throw error;
    }
  }
}
