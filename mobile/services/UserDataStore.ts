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

/** One value that the user created. A change shows at once, and is rolled back when its write fails. */
export class UserDataStore<Value> extends Store<UserDataState<Value>> {
  private readonly key: string;
  private readonly schema: z.ZodType<Value>;
  private readonly defaultValue: Value;
  private lastUpdate: Promise<unknown> = Promise.resolve();

  constructor(key: string, schema: z.ZodType<Value>, defaultValue: Value) {
    super({ value: defaultValue, isUnreadable: false });
    this.key = key;
    this.schema = schema;
    this.defaultValue = defaultValue;
  }

  async load(): Promise<void> {
    try {
      const text = await AsyncStorage.getItem(this.key);
      const value = text === null ? this.defaultValue : this.schema.parse(JSON.parse(text));
      this.setState({ value, isUnreadable: false });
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
    const text = await AsyncStorage.getItem(this.key);
    if (text !== null) await AsyncStorage.setItem(`${this.key}/unreadable/${Date.now()}`, text);
    await AsyncStorage.removeItem(this.key);
    await this.load();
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
