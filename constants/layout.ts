export const SCREEN_MARGIN = 16;
export const TAB_BAR_HEIGHT = 64;

/** Each name is also a class suffix: `rounded-card`. */
export const RADII = { control: 8, compact: 12, card: 18, sheet: 24 } as const;

export const DURATIONS_MS = { fade: 200, sheet: 300, cardFlip: 600 } as const;
