import { androidStorage } from "../tests/support/androidStorage";
import { BACKUP } from "../tests/watchlist/files";
import { buildBackupFile, parseBackup, restoreBackup } from "./backup";
import { createSavedScreenStore } from "./savedScreens";
import { createSettingsStore } from "./settings";
import { UnreadableDataError } from "./UserDataStore";
import { createWatchlistStore } from "./watchlist";

async function loadStores() {
  const stores = {
    watchlist: createWatchlistStore(),
    savedScreens: createSavedScreenStore(),
    settings: createSettingsStore(),
  };
  await Promise.all(Object.values(stores).map((store) => store.load()));
  return stores;
}

async function exportStoredData() {
  return JSON.parse(buildBackupFile(await loadStores(), new Date(BACKUP.createdAt)).content);
}

function editBackup(fields) {
  return JSON.stringify({ ...BACKUP, ...fields });
}

test("a restored file of version 1 is exported again with every field", async () => {
  await restoreBackup(await loadStores(), parseBackup(JSON.stringify(BACKUP)));

  expect(await exportStoredData()).toEqual(BACKUP);
});

const [item] = BACKUP.watchlist.items;
test.each([
  ["a CSV file", "code,name\n2330,台積電", "notBackup"],
  ["another app's JSON", '{"version":1}', "notBackup"],
  ["a truncated file", JSON.stringify(BACKUP).slice(0, 200), "invalidJson"],
  ["a newer version with another layout", editBackup({ version: 2, watchlist: [] }), "newerVersion"],
  ["a missing part", editBackup({ settings: undefined }), "invalidValue settings"],
  [
    "an invalid code",
    editBackup({ watchlist: { items: [{ ...item, code: "50" }], groups: [] } }),
    "watchlist.items.0.code",
  ],
  ["a repeated stock", editBackup({ watchlist: { items: [item, item], groups: [] } }), "invalidValue watchlist.items"],
])("%s is rejected with its cause", (_description, text, expected) => {
  expect(() => parseBackup(text)).toThrow(expected);
});

test.each(["settings", "saved-screens", "watchlist"])("a failed write of the %s restores no part", async (keyPart) => {
  const expected = await exportStoredData();
  androidStorage.rejectsWrite = (key) => key.includes(keyPart);

  await expect(restoreBackup(await loadStores(), BACKUP)).rejects.toThrow("disk is full");

  expect(await exportStoredData()).toEqual(expected);
});

test("a backup replaces an unreadable watchlist", async () => {
  androidStorage.entries.set("user/watchlist/v2", "damaged");

  await restoreBackup(await loadStores(), BACKUP);

  expect(await exportStoredData()).toEqual(BACKUP);
});

test("an unreadable watchlist is not exported as an empty one", async () => {
  androidStorage.entries.set("user/watchlist/v2", "damaged");

  await expect(exportStoredData()).rejects.toThrow(UnreadableDataError);
});
