import type { ConfigContext, ExpoConfig } from "expo/config";

/** Every export and native build evaluates this file, so none can be made without the API's address. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim() ?? "";
  if (URL.parse(apiUrl)?.protocol !== "https:") {
    throw new Error(
      `EXPO_PUBLIC_API_URL is "${apiUrl}", expected the API's HTTPS address, such as https://api.example.com`,
    );
  }
  return { ...config, extra: { ...config.extra, apiUrl } };
}
