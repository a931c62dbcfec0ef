import { buildImportPreview } from "./importPreview";

function buildEntry(codes, isCertain = true) {
  return { text: codes.join(), candidates: codes.map((code) => ({ code })), isCertain };
}

function buildItems(count) {
  return Array.from({ length: count }, (_, index) => ({ code: String(9000 + index), groupIds: [] }));
}

function buildPreview(entries, { items = [], groupId, choices = {} } = {}) {
  return buildImportPreview(entries, { items, groupId, choices: new Map(Object.entries(choices)) });
}

test("a chosen candidate is selected at its entry's index", () => {
  const entries = [buildEntry(["2330"]), buildEntry(["006208", "6208"], false), buildEntry(["2317"])];

  const { selectedStocks } = buildPreview(entries, { choices: { "006208": true } });

  expect(selectedStocks).toEqual([{ code: "2330" }, { code: "006208" }, { code: "2317" }]);
});

test("a candidate that another entry names with certainty needs no choice", () => {
  expect(buildPreview([buildEntry(["0050"], false), buildEntry(["0050"])]).uncertainEntries).toEqual([]);
});

test("a listed stock that only joins a group fits in a full watchlist", () => {
  const entries = [buildEntry(["2330"]), buildEntry(["9001"])];

  expect(buildPreview(entries, { items: buildItems(200), groupId: "1" }).fittingStocks).toEqual([{ code: "9001" }]);
});
