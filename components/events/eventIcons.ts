import type { IconName } from "@/components/ui/Icon";
import type { EventKind } from "@/lib/events/lunarEvent";

export const EVENT_ICONS: Record<EventKind, IconName> = {
  deathAnniversary: "flower-outline",
  lunarBirthday: "gift-outline",
  other: "bookmark-outline",
};
