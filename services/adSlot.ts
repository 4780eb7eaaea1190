import type { ComponentType } from "react";

/** The tab that shows the ad. */
export type AdPlacement = "today" | "charts" | "lookups" | "profiles";

export interface AdSlotProps {
  placement: AdPlacement;
  onLoadError: () => void;
}

/** Renders one ad. `AdBanner` labels it and decides whether it is shown. */
export type AdSlot = ComponentType<AdSlotProps>;
