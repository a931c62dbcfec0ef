import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Appearance, type ColorSchemeName } from "react-native";

/** The operating-system features that an entry point passes in. */
export interface Device {
  shareCsvFile: (fileName: string, content: string) => Promise<void>;
  /** Themes the native parts: the keyboard, the sheet's handle and the share sheet. */
  setColorScheme: (scheme: ColorSchemeName) => void;
}

export const nativeDevice: Device = {
  async shareCsvFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
};
