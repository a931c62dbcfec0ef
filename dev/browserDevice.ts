import { type Device, FILE_TYPES } from "@/services/device";

function openFileDialog(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

/** The browser preview has no share sheet for files, so it downloads them. */
export const browserDevice: Device = {
  shareFile({ name, type, content }) {
    const link = document.createElement("a");
    link.href = `data:${FILE_TYPES[type].mimeType};charset=utf-8,${encodeURIComponent(content)}`;
    link.download = name;
    link.click();
    return Promise.resolve();
  },
  async pickFile() {
    const file = await openFileDialog();
    return file ? { byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) } : null;
  },
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === "unspecified" ? "light dark" : scheme;
  },
};
