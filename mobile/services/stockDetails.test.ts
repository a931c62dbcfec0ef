import { createFakeApi } from "@lotwise/dev/fakeApi";
import { listKeys } from "./cache";
import { MarketSync } from "./MarketSync";
import { loadStockDetail } from "./stockDetails";

test("only the last 30 details are kept", async () => {
  const fakeApi = createFakeApi();
  const api = { ...fakeApi, getStockDetail: () => fakeApi.getStockDetail("2330") };
  const codes = Array.from({ length: 31 }, (_, index) => String(1000 + index));

  for (const code of codes) await loadStockDetail(api, new MarketSync(api), code);

  expect(await listKeys("cache/stock/")).toEqual(codes.slice(1).map((code) => `cache/stock/${code}`));
});

test("offline, a detail cached before the current snapshot is marked as outdated", async () => {
  const api = createFakeApi();
  const marketSync = new MarketSync(api);
  await loadStockDetail(api, marketSync, "2330");
  await marketSync.sync();
  api.setFailureMode("network-error");

  expect(await loadStockDetail(api, marketSync, "2330")).toMatchObject({
    dailyHistory: "OUTDATED",
    detail: { quotes: { length: 30 } },
  });
});
