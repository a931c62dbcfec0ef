import { deserializeSnapshot, serializeSnapshot } from "@lotwise/core";
import { createFakeApi } from "@lotwise/dev/fakeApi";
import { androidStorage } from "../tests/support/androidStorage";
import { MarketSync } from "./MarketSync";
import { loadStockDetail } from "./stockDetails";

const fakeApi = createFakeApi();

/** The fixture's 30 stocks repeated 80 times. */
async function buildFullSizeSnapshot(publicationId) {
  const snapshot = { ...deserializeSnapshot(await fakeApi.getSnapshot()) };
  for (const table of ["stocks", "scores", "lending", "yields", "dividends"]) {
    snapshot[table] = Array(80).fill(snapshot[table]).flat();
  }
  return serializeSnapshot(snapshot, publicationId, "FINAL");
}

function createApi(publicationId) {
  return {
    ...fakeApi,
    getMeta: async () => ({ ...(await fakeApi.getMeta()), publicationId }),
    getSnapshot: jest.fn(() => buildFullSizeSnapshot(publicationId)),
  };
}

async function launchAndSync(api) {
  const marketSync = new MarketSync(api);
  await marketSync.load();
  await marketSync.sync();
  return marketSync;
}

async function loadStoredPublicationId() {
  const marketSync = new MarketSync(fakeApi);
  await marketSync.load();
  return marketSync.getState().publication?.publicationId;
}

test("three syncs of a 2,400-stock snapshot fit Android's limits", async () => {
  for (const publicationId of ["a", "b", "c"]) await launchAndSync(createApi(publicationId));

  expect(await loadStoredPublicationId()).toBe("c");
});

test("a sync with nothing new does not download the snapshot", async () => {
  await launchAndSync(createApi("a"));
  const api = createApi("a");

  await launchAndSync(api);

  expect(api.getSnapshot).not.toHaveBeenCalled();
});

test.each(["cache/snapshot/b/1", "cache/snapshot-pointer"])(
  "a failed write of %s leaves the previous snapshot readable",
  async (failingKey) => {
    await launchAndSync(createApi("a"));
    androidStorage.rejectsWrite = (key) => key === failingKey;

    await launchAndSync(createApi("b"));

    expect(await loadStoredPublicationId()).toBe("a");
  },
);

test("the next sync repeats a failed write", async () => {
  androidStorage.rejectsWrite = () => true;
  const marketSync = await launchAndSync(createApi("a"));
  androidStorage.rejectsWrite = undefined;

  await marketSync.sync();

  expect(await loadStoredPublicationId()).toBe("a");
});

test("a failed download keeps the previous snapshot and sets ERROR", async () => {
  await launchAndSync(createApi("a"));

  const marketSync = await launchAndSync({
    ...createApi("b"),
    getSnapshot: () => Promise.reject(new Error("timeout")),
  });

  expect(marketSync.getState()).toMatchObject({ status: "ERROR", publication: { publicationId: "a" } });
});

test.each([
  [
    "another schemaVersion",
    "cache/snapshot-pointer",
    (text) => JSON.stringify({ ...JSON.parse(text), schemaVersion: 0 }),
  ],
  ["a damaged chunk", "cache/snapshot/a/0", (text) => text.slice(1)],
])("a stored snapshot with %s is replaced", async (_name, key, editText) => {
  const api = createApi("a");
  await launchAndSync(api);
  androidStorage.entries.set(key, editText(androidStorage.entries.get(key)));

  await launchAndSync(api);

  expect(api.getSnapshot).toHaveBeenCalledTimes(2);
  expect(await loadStoredPublicationId()).toBe("a");
});

test("Clear cache removes everything except the user's data", async () => {
  const userKeys = ["user/watchlist/v1", "user/saved-screens/v1", "user/settings/v1"];
  for (const key of userKeys) androidStorage.entries.set(key, "[]");
  const marketSync = await launchAndSync(fakeApi);
  await loadStockDetail(fakeApi, marketSync, "2330");

  await marketSync.clearCache();

  expect(await androidStorage.getAllKeys()).toEqual(userKeys);
});
