import { z } from "zod/v3";

import { DREAM_REGIONS } from "@/lib/dreams/dreamEntries";
import { LANGUAGES } from "@/lib/text/languages";

import { createSingleRecordStore } from "./storage/singleRecordStore";

const settingsSchema = z.object({
  lang: z.enum(LANGUAGES),
  dreamRegion: z.enum(DREAM_REGIONS),
});

export const useSettingsStore = createSingleRecordStore(
  { name: "settings", version: 1, schema: settingsSchema },
  { lang: "vi", dreamRegion: "north" },
);
