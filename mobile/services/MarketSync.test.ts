import { MarketApiError, rankingsQuerySchema } from "@lotwise/core";
import { createFakeApi } from "@lotwise/dev/fakeApi";
import { androidStorage } from "../tests/support/androidStorage";
import { nativeFileStore } from "./fileStore";
import { createDeviceListApi } from "./listApi";
import { MarketSync } from "./MarketSync";

const FULL_FILE_STORE = { ...nativeFileStore, writeText: () => Promise.reject(new Error("No space left on device")) };

function createSpiedApi(options = {}) {
  const api = createFakeApi(options);
  jest.spyOn(api, "getSnapshotJson");
  return api;
}

function listDownloadedDates(api) {
  return api.getSnapshotJson.mock.calls.map(([{ date }]) => date ?? "latest");
}

async function loadMarketSync(api = createFakeApi(), fileStore = nativeFileStore) {
  const marketSync = new MarketSync(api, fileStore);
  await marketSync.load();
  return marketSync;
}

async function loadAndSync(api = createFakeApi(), fileStore = nativeFileStore) {
  const marketSync = await loadMarketSync(api, fileStore);
  await marketSync.sync();
  return marketSync;
}

async function loadStoredDataDate() {
  return (await loadMarketSync()).getState().publication?.snapshot.dataDate ?? null;
}

function getRankings(marketSync, date) {
  const listApi = createDeviceListApi(marketSync, marketSync.getState().publication.snapshot);
  return listApi.getRankings(rankingsQuerySchema.parse({ date }));
}

async function editLatestFile(editText) {
  const { name } = nativeFileStore.listFiles().find((file) => file.name.includes("latest-2026-12-09"));
  await nativeFileStore.writeText(name, editText(await nativeFileStore.readText(name)));
}

describe("downloads", () => {
  const lateMargins = [{ kind: "margins", status: "LATE" }];

  test.each([
    ["the same publication", {}, []],
    ["the same day's preliminary edition", { edition: "PRELIMINARY" }, ["latest"]],
    ["the complete previous day", { dataDate: "2026-12-08" }, ["latest"]],
    ["a preliminary previous day", { dataDate: "2026-12-08", edition: "PRELIMINARY" }, ["latest", "2026-12-08"]],
    [
      "a previous day without margins",
      { dataDate: "2026-12-08", missingReports: lateMargins },
      ["latest", "2026-12-08"],
    ],
    ["the day before the previous one", { dataDate: "2026-12-07" }, ["latest", "2026-12-08"]],
  ])("after %s, a sync downloads only what changed", async (_name, earlierPublication, expected) => {
    await loadAndSync(createFakeApi(earlierPublication));
    const api = createSpiedApi();

    await loadAndSync(api);

    expect(listDownloadedDates(api)).toEqual(expected);
  });

  test("concurrent queries of a past day share one download, and a relaunch needs none", async () => {
    const api = createSpiedApi();
    const marketSync = await loadAndSync(api);

    await Promise.all([getRankings(marketSync, "2026-12-01"), getRankings(marketSync, "2026-12-01")]);
    await getRankings(await loadAndSync(api), "2026-12-01");

    expect(listDownloadedDates(api)).toEqual(["latest", "2026-12-08", "2026-12-01"]);
  });

  test("a past day from another publication is rejected and not stored", async () => {
    const api = createFakeApi({ dataDate: "2026-12-08" });
    const marketSync = await loadAndSync(api);
    api.publish();

    await expect(getRankings(marketSync, "2026-12-01")).rejects.toMatchObject({ kind: "OTHER_PUBLICATION" });

    expect(nativeFileStore.listFiles().filter(({ name }) => name.includes("2026-12-01"))).toEqual([]);
  });

  test("a failed download keeps the previous snapshot and records the cause", async () => {
    await loadAndSync(createFakeApi({ dataDate: "2026-12-08" }));
    const api = createSpiedApi();
    api.getSnapshotJson.mockRejectedValue(new MarketApiError("TIMEOUT", "No progress"));

    const marketSync = await loadAndSync(api);

    expect(marketSync.getState()).toMatchObject({
      status: "ERROR",
      failure: { kind: "TIMEOUT", message: "No progress" },
      publication: { snapshot: { dataDate: "2026-12-08" } },
    });
  });
});

describe("files", () => {
  test("a snapshot is stored as it was downloaded", async () => {
    const api = createSpiedApi();
    const json = JSON.stringify({ ...JSON.parse(await api.getSnapshotJson({})), newField: 1 }, null, 1);
    api.getSnapshotJson.mockResolvedValueOnce(json);
    const fileStore = { ...nativeFileStore, writeText: jest.fn() };

    await loadAndSync(api, fileStore);

    expect(fileStore.writeText.mock.calls[0][1]).toBe(json);
  });

  test("a launch and a sync with nothing new read only the latest snapshot", async () => {
    await loadAndSync();
    const fileStore = { ...nativeFileStore, readText: jest.fn(nativeFileStore.readText) };

    await loadAndSync(createFakeApi(), fileStore);

    expect(fileStore.readText.mock.calls).toEqual([[expect.stringContaining("latest-2026-12-09")]]);
  });

  test("a failed write leaves the previous snapshot readable", async () => {
    await loadAndSync(createFakeApi({ dataDate: "2026-12-08", edition: "PRELIMINARY" }));

    await loadAndSync(createFakeApi(), FULL_FILE_STORE);

    expect(await loadStoredDataDate()).toBe("2026-12-08");
  });

  test("the next sync repeats a failed write without a download", async () => {
    const [api, fileStore] = [createSpiedApi(), { ...FULL_FILE_STORE }];
    const marketSync = await loadAndSync(api, fileStore);
    fileStore.writeText = nativeFileStore.writeText;

    await marketSync.sync();

    expect(await loadStoredDataDate()).toBe("2026-12-09");
    expect(listDownloadedDates(api)).toEqual(["latest", "2026-12-08"]);
  });

  test("a failed read removes no snapshot", async () => {
    await loadAndSync();

    await loadMarketSync(createFakeApi(), {
      ...nativeFileStore,
      readText: () => Promise.reject(new Error("I/O error")),
    });

    expect(await loadStoredDataDate()).toBe("2026-12-09");
  });

  test.each([
    ["is truncated", (text) => text.slice(0, -1000)],
    ["has another schemaVersion", (text) => JSON.stringify({ ...JSON.parse(text), schemaVersion: 0 })],
  ])(
    "a launch ignores a snapshot that %s, and does not open the previous day in its place",
    async (_name, editText) => {
      await loadAndSync();

      await editLatestFile(editText);

      expect(await loadStoredDataDate()).toBeNull();
    },
  );

  test("a launch removes the cache keys of version 1.0 and keeps the user's data", async () => {
    const keys = ["cache/snapshot-pointer", "cache/snapshot/a/0", "cache/stock/2330", "user/watchlist/v1"];
    for (const key of keys) androidStorage.entries.set(key, "[]");

    await loadAndSync();

    expect(await androidStorage.getAllKeys()).toEqual(["user/watchlist/v1", "cache/sync-meta"]);
  });

  test("Clear cache removes everything except the user's data", async () => {
    androidStorage.entries.set("user/watchlist/v1", "[]");
    const marketSync = await loadAndSync();
    await nativeFileStore.writeText("stock-2330", "{}");

    await marketSync.clearCache();

    expect(await androidStorage.getAllKeys()).toEqual(["user/watchlist/v1"]);
    expect(nativeFileStore.listFiles()).toEqual([]);
  });
});
