/** The only source of colours. Each name is also a class suffix: `bg-card`, `border-hairline`. */
export const COLORS = {
  canvas: "#06080f",
  card: "#1e1c3ce6",
  sheet: "#0f1120",
  scrim: "#000000a6",
  subtle: "#ffffff0f",
  hairline: "#ffffff1a",
  outline: "#ffffff2e",

  primary: "#ffffffeb",
  secondary: "#ffffffb8",
  tertiary: "#ffffff8f",

  action: "#f9a8d4",
  good: "#6ee7b7",
  neutral: "#94a3b8",
  bad: "#fb923c",
  lunar: "#fcd34d",
  gold: "#d4af37",

  wood: "#4ade80",
  fire: "#fb7185",
  earth: "#fcd34d",
  metal: "#e2e8f0",
  water: "#60a5fa",

  sun: "#fbbf24",
  moon: "#e0e7ff",
  mercury: "#a5f3fc",
  venus: "#f9a8d4",
  mars: "#fb923c",
  jupiter: "#fde68a",
  saturn: "#d6b07c",
  uranus: "#c4b5fd",
  neptune: "#5eead4",
  pluto: "#d8a0c8",

  today: "#fbcb6a",
  charts: "#b388ff",
  lookups: "#5da8ff",
  profiles: "#4de1c6",

  // The hue of each lookup's gradient, light enough for text on a card.
  dayFinder: "#e6c65c",
  house: "#e0a877",
  couple: "#e8a99c",
  directions: "#6fd3c6",
  naYin: "#86cf96",
  yearlyStar: "#eba869",
  iching: "#f0959b",
  tarot: "#c9a0e0",
  numerology: "#96b0ee",
  dreams: "#b9aeea",
} as const;

export type ColorName = keyof typeof COLORS;
export type Gradient = readonly [string, string];

export const LOOKUP_GRADIENTS = {
  dayFinder: ["#d4af37", "#b8932c"],
  house: ["#8e5b3a", "#b97842"],
  couple: ["#9d6b6b", "#c58a7a"],
  directions: ["#4fa89d", "#2b6e6a"],
  naYin: ["#4f8a5b", "#2f5e3d"],
  yearlyStar: ["#b8743a", "#7a4420"],
  iching: ["#a8484e", "#722f3a"],
  tarot: ["#5c3b6f", "#7b4c91"],
  numerology: ["#4e6aa8", "#2f4273"],
  dreams: ["#7d74b2", "#a79ad9"],
} as const satisfies Partial<Record<ColorName, Gradient>>;

export const BACKGROUND_COLORS = { green: "#0d3b2e", blue: "#0f2a4a", violet: "#2d1047" } as const;

/** Returns `hexColor` (`#rrggbb` or `#rrggbbaa`) with its alpha replaced by `opacity` (0..1). */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return hexColor.slice(0, 7) + alpha.padStart(2, "0");
}

/** Returns the fill and border of a surface that is tinted with an accent colour. */
export function getTintStyle(color: ColorName): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: applyOpacity(COLORS[color], 0.12), borderColor: applyOpacity(COLORS[color], 0.3) };
}
