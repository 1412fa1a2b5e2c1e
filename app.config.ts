import type { ConfigContext, ExpoConfig } from "expo/config";

/** Adds the server's address to app.json. iOS and Android release builds refuse plain HTTP. */
export default function buildAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.API_URL ?? "";
  if (URL.parse(apiUrl)?.protocol !== "https:") {
    throw new Error(
      `API_URL must be the server's https:// address, but is "${apiUrl}". For development, run "npm run dev".`,
    );
  }
  return { ...config, extra: { apiUrl } };
}
