import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { providePickedFile, readSharedFile } from "../tests/watchlist/files";
import { nativeDevice } from "./device";
import { pickTextFile } from "./textFile";

test.each([
  ["csv", { mimeType: "text/csv", UTI: "public.comma-separated-values-text" }],
  ["json", { mimeType: "application/json", UTI: "public.json" }],
])("a %s file is shared by its URI, with each platform's type", async (type, expected) => {
  await nativeDevice.shareFile({ name: `list.${type}`, type, content: "" });

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(`^file://.*/list.${type}$`), expected);
});

test("sharing under the same name again replaces the content", async () => {
  await nativeDevice.shareFile({ name: "list.csv", type: "csv", content: "台積電,鴻海" });

  await nativeDevice.shareFile({ name: "list.csv", type: "csv", content: "台塑" });

  expect(readSharedFile()).toBe("台塑");
});

test("a picked UTF-8 file is read without its byte order mark", async () => {
  providePickedFile("\uFEFF2330,台積電");

  expect(await pickTextFile(nativeDevice)).toBe("2330,台積電");
});

test("a canceled picker gives null", async () => {
  jest.spyOn(File, "pickFileAsync").mockResolvedValueOnce({ canceled: true, result: null });

  expect(await pickTextFile(nativeDevice)).toBeNull();
});

test.each([
  ["台積電 in Big5", "notUtf8", Uint8Array.of(0xa5, 0x78, 0xbf, 0x6e, 0xb9, 0x71)],
  ["UTF-16", "notUtf8", Uint8Array.of(0xff, 0xfe, 0x32, 0x00)],
  ["1,000,001 bytes", "tooLarge", new Uint8Array(1_000_001)],
  ["blank lines", "empty", "\r\n\r\n"],
])("a file of %s is rejected as %s", async (_description, reason, content) => {
  providePickedFile(content);

  await expect(pickTextFile(nativeDevice)).rejects.toMatchObject({ reason });
});
