const MAX_ENTRY_BYTES = 2_000_000;
const MAX_TOTAL_BYTES = 6_000_000;

/** AsyncStorage with Android's limits. A test sets `rejectsWrite` to simulate a full disk. */
export const androidStorage = {
  entries: new Map<string, string>(),
  rejectsWrite: undefined as ((key: string) => boolean) | undefined,

  reset() {
    this.entries.clear();
    this.rejectsWrite = undefined;
  },
  async getAllKeys() {
    return [...this.entries.keys()];
  },
  async getItem(key: string) {
    const value = this.entries.get(key) ?? null;
    if (Buffer.byteLength(value ?? "") > MAX_ENTRY_BYTES) throw new Error("Row too big to fit into CursorWindow");
    return value;
  },
  async setItem(key: string, value: string) {
    const totalBytes = Buffer.byteLength([...new Map(this.entries).set(key, value).values()].join(""));
    if (totalBytes > MAX_TOTAL_BYTES || this.rejectsWrite?.(key)) throw new Error("database or disk is full");
    this.entries.set(key, value);
  },
  async removeItem(key: string) {
    this.entries.delete(key);
  },
};
