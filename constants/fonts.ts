/** The names under which the bundled fonts are registered. */
export const FONT_FAMILIES = {
  sans: "BeVietnamPro_400Regular",
  strong: "BeVietnamPro_500Medium",
  serif: "PlayfairDisplay_400Regular",
  chinese: "NotoSansSC_400Regular",
} as const;
