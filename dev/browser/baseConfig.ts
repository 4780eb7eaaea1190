import path from "node:path";

import type { PlaywrightTestConfig } from "@playwright/test";
import which from "which";

const REPOSITORY_ROOT = path.resolve(__dirname, "../..");
export const PREVIEW_URL = "http://localhost:8081";

/** Drives the browser preview with the installed Chromium. Shared by the browser tests and the screenshots. */
export const BASE_CONFIG = {
  outputDir: path.join(REPOSITORY_ROOT, "test-results"),
  fullyParallel: true,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    timezoneId: "Asia/Ho_Chi_Minh",
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
  },
  webServer: {
    command: "npm run preview:static",
    cwd: REPOSITORY_ROOT,
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
} satisfies PlaywrightTestConfig;
