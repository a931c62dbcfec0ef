import type { Device } from "@/services/device";

/** The browser preview has no share sheet for files, so it downloads them. */
export const browserDevice: Device = {
  shareCsvFile(fileName, content) {
    const link = document.createElement("a");
    link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(content)}`;
    link.download = fileName;
    link.click();
    return Promise.resolve();
  },
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === "unspecified" ? "light dark" : scheme;
  },
};
