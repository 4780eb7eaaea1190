import { z } from "zod/v3";

import { PromotionAdSlot } from "@/components/ads/PromotionAdSlot";
import type { Services } from "@/services/services";
import { createStoreBilling } from "@/services/storeBilling";

import { FailingAdSlot, PlaceholderAdSlot } from "./FakeAdSlot";
import { createFakeStoreModule, FAKE_BILLING_MODES } from "./fakeStoreModule";

const AD_SLOTS = { placeholder: PlaceholderAdSlot, fail: FailingAdSlot, production: PromotionAdSlot };

const modesSchema = z.object({
  billing: z.enum(FAKE_BILLING_MODES).default("succeed"),
  ads: z.enum(["placeholder", "fail", "production"]).default("placeholder"),
});

/** Selects the fakes by `EXPO_PUBLIC_FAKE_BILLING` and `EXPO_PUBLIC_FAKE_ADS`, or by `billing` and `ads` in `overrides`. */
export function createPremiumServices(overrides: Record<string, string> = {}): Pick<Services, "billing" | "AdSlot"> {
  const modes = modesSchema.parse({
    billing: process.env.EXPO_PUBLIC_FAKE_BILLING,
    ads: process.env.EXPO_PUBLIC_FAKE_ADS,
    ...overrides,
  });
  return { billing: createStoreBilling(createFakeStoreModule(modes.billing)), AdSlot: AD_SLOTS[modes.ads] };
}
