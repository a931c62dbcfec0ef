import { androidStorage } from "../tests/support/androidStorage";
import { createSavedScreenStore } from "./savedScreens";
import { createSettingsStore } from "./settings";
import { UnreadableDataError } from "./UserDataStore";
import { addWatchStocks, createWatchlistStore } from "./watchlist";

const WATCHLIST_KEY = "user/watchlist/v2";
const TIMESTAMP = "2026-12-09T15:00:00.000Z";

async function loadWatchlist() {
  const store = createWatchlistStore();
  await store.load();
  return store;
}

function addStock(store, code) {
  return store.update((watchlist) => addWatchStocks(watchlist, [{ code, name: code }], TIMESTAMP));
}

// Every later release must load these values.
test.each([
  [
    WATCHLIST_KEY,
    createWatchlistStore,
    {
      items: [{ code: "2330", name: "台積電", addedAt: TIMESTAMP, groupIds: ["1"] }],
      groups: [{ id: "1", name: "持股" }],
    },
  ],
  ["user/settings/v1", createSettingsStore, { language: "zh-TW", theme: "dark", amountUnit: "compact" }],
  [
    "user/saved-screens/v1",
    createSavedScreenStore,
    [
      {
        id: "1",
        name: "連買",
        updatedAt: TIMESTAMP,
        logic: "OR",
        conditions: [
          { type: "CONSEC_BUY", group: "TRUST", n: 3 },
          { type: "N_OF_M_BUY", group: "ALL", n: 2, m: 4 },
          { type: "BUY_TO_SELL", group: "DEALER" },
          { type: "ALL_THREE" },
          { type: "CUM_AMOUNT", group: "FOREIGN", amount: 100_000_000, days: 5 },
          { type: "MIN_SCORE", score: 70 },
        ],
      },
    ],
  ],
])("the stored value of %s loads with every field", async (key, createStore, value) => {
  androidStorage.entries.set(key, JSON.stringify(value));
  const store = createStore();

  await store.load();

  expect(store.getState().value).toEqual(value);
});

test("two concurrent updates both persist", async () => {
  const store = await loadWatchlist();

  await Promise.all([addStock(store, "2330"), addStock(store, "1301")]);

  expect((await loadWatchlist()).getState().value.items).toMatchObject([{ code: "2330" }, { code: "1301" }]);
});

test("an update after a failed one succeeds", async () => {
  const store = await loadWatchlist();

  const results = await Promise.allSettled(["2330", "2330", "1301"].map((code) => addStock(store, code)));

  expect(results.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
});

test.each(['[{"code":', '{"items":[]}'])("the unreadable value %s is not overwritten", async (text) => {
  androidStorage.entries.set(WATCHLIST_KEY, text);

  await expect(addStock(await loadWatchlist(), "2330")).rejects.toThrow(UnreadableDataError);

  expect(androidStorage.entries.get(WATCHLIST_KEY)).toBe(text);
});

test.each([WATCHLIST_KEY, "user/watchlist/v1"])("archiving the unreadable value of %s keeps a copy", async (key) => {
  androidStorage.entries.set(key, "damaged");
  const store = await loadWatchlist();

  await store.archiveUnreadableValue();
  await addStock(store, "2330");

  expect([...androidStorage.entries.values()]).toContain("damaged");
});
