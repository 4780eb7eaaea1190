import type { LunarEvent } from "@/lib/events/lunarEvent";

export interface EventFieldsProps {
  draft: LunarEvent;
  onChange: (changes: Partial<LunarEvent>) => void;
}
