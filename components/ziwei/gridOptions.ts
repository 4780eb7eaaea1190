import { applyOpacity, BACKGROUND_COLORS, COLORS } from "@/constants/colors";

export const DENSITIES = ["compact", "full"] as const;
export type Density = (typeof DENSITIES)[number];

/** Darker than a standard tint, which would bring the fire stars below a contrast of 4.5. */
const DECADE_CELL_STYLE = { backgroundColor: BACKGROUND_COLORS.green };
const RELATED_CELL_STYLE = { borderColor: applyOpacity(COLORS.action, 0.4) };

/** The roles that the grid marks on a palace, each with the concept that explains it. */
export const MARKERS = [
  { id: "decade", icon: "ellipse", color: "good", concept: "decadeCycle", cellStyle: DECADE_CELL_STYLE },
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
