import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** A backup file of version 1, which every later release must restore. */
export const BACKUP = {
  format: "lotwise-backup",
  version: 1,
  createdAt: "2026-12-09T11:00:00.000Z",
  watchlist: {
    items: [
      { code: "2330", name: "台積電", addedAt: "2026-12-01T00:00:00.000Z", groupIds: ["group-1"] },
      { code: "1301", name: "台塑", addedAt: "2026-12-02T00:00:00.000Z", groupIds: [] },
    ],
    groups: [{ id: "group-1", name: "持股" }],
  },
  savedScreens: [
    {
      id: "screen-1",
      name: "連買",
      updatedAt: "2026-12-03T00:00:00.000Z",
      logic: "AND",
      conditions: [{ type: "CONSEC_BUY", group: "TRUST", n: 3 }],
    },
  ],
  settings: { language: "en", theme: "dark", amountUnit: "compact" },
};

/** The next use of the system's file picker returns a file with `content`, which is text or bytes. */
export function providePickedFile(content: string | Uint8Array) {
  const file = new File(Paths.cache, "picked-file");
  file.create({ overwrite: true });
  file.write(content);
  jest.spyOn(File, "pickFileAsync").mockResolvedValueOnce({ canceled: false, result: file });
}

export function readSharedFile() {
  return new File(shareAsync.mock.lastCall[0]).textSync();
}
