import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Appearance, type ColorSchemeName } from "react-native";

export const FILE_TYPES = {
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  json: { mimeType: "application/json", UTI: "public.json" },
};

export interface PickedFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

/** The operating-system features that an entry point passes in. */
export interface Device {
  shareFile: (file: { name: string; type: keyof typeof FILE_TYPES; content: string }) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Themes the native parts: the keyboard, the sheet's handle and the share sheet. */
  setColorScheme: (scheme: ColorSchemeName) => void;
}

export const nativeDevice: Device = {
  async shareFile({ name, type, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, FILE_TYPES[type]);
  },
  async pickFile() {
    // No `mimeTypes` filter: mail, chat and cloud apps each report another type for the same CSV or JSON file.
    const { result: file } = await File.pickFileAsync();
    return file && { byteCount: file.size, readBytes: () => file.bytes() };
  },
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
};
