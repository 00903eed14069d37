import path from "node:path";
import { defineConfig } from "@playwright/test";
import { findChromiumPath } from "./chromium";

const PORT = 8090;

/** The address of a preview that is already running. Without it, the preview is exported and served on loopback. */
const previewUrl = process.env.PREVIEW_URL;

const exportedPreviewServer = {
  command: `expo export --platform web --output-dir output dev && sirv dev/output --quiet --host 127.0.0.1 --port ${PORT}`,
  cwd: path.join(__dirname, ".."),
  env: { EXPO_OFFLINE: "1" },
  port: PORT,
  timeout: 900_000,
};

export default defineConfig({
  outputDir: "../output/e2e",
  reporter: "list",
  // The preview runs in real time on software WebGL. A test that needs its retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: "Europe/Helsinki",
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: previewUrl ? undefined : exportedPreviewServer,
});
