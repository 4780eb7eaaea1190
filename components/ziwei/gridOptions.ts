import { applyOpacity, COLORS, getTintStyle } from "@/constants/colors";

export const DENSITIES = ["compact", "full"] as const;
export type Density = (typeof DENSITIES)[number];

const RELATED_CELL_STYLE = { borderColor: applyOpacity(COLORS.action, 0.4) };

/** The roles that the grid marks on a palace, each with the concept that explains it. */
export const MARKERS = [
  { id: "decade", icon: "ellipse", color: "good", concept: "decadeCycle", cellStyle: getTintStyle("good") },
  { id: "annual", icon: "star", color: "lunar", concept: "annualPalace", cellStyle: null },
  {
    id: "opposite",
    icon: "swap-horizontal",
    color: "action",
    concept: "relatedPalaces",
    cellStyle: RELATED_CELL_STYLE,
  },
  { id: "trine", icon: "triangle", color: "action", concept: "relatedPalaces", cellStyle: RELATED_CELL_STYLE },
] as const;
export type Marker = (typeof MARKERS)[number];
