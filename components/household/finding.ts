import type { IconName } from "@/components/ui/Icon";
import type { Rating } from "@/lib/almanac/rating";
import type { Explanation } from "@/providers/ExplanationContext";

/** One rated and explained outcome of a check, in display text. */
export interface Finding extends Explanation {
  rating: Rating;
  /** The rating in words. */
  verdict: string;
  /** The label of the finding's chip, when `title` alone does not state the outcome. */
  summary?: string;
}

export const RATING_ICONS: Record<Rating, IconName> = { good: "checkmark", neutral: "remove", bad: "close" };
