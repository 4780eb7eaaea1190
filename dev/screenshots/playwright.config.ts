import { defineConfig } from "@playwright/test";

import { LANGUAGES } from "@/lib/text/languages";

import { BASE_CONFIG } from "../browser/baseConfig";
import type { AppFixtures } from "../browser/fixtures";

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

export default defineConfig<AppFixtures>({
  ...BASE_CONFIG,
  testMatch: "*.capture.ts",
  projects: LANGUAGES.flatMap((language) =>
    VIEWPORTS.map((viewport) => ({ name: `${language}-${viewport.width}`, use: { language, viewport } })),
  ),
});
