import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type ColorName, COLORS } from "@/constants/colors";
import { useFontFamily } from "@/hooks/useFontFamily";
import type { Language } from "@/lib/text/languages";

/**
 * Line heights are at least 1.5 em, because stacked Vietnamese capitals (Ẩ, Ấ) rise above the fonts' ascent.
 * `maxScale` limits the system text size: large text is already legible, and chart cells have a fixed width.
 */
const VARIANTS = {
  display: { font: "sans", size: "text-[68px] leading-[76px]", maxScale: 1 },
  figureLarge: { font: "strong", size: "text-[28px] leading-[42px]", maxScale: 1.2 },
  figure: { font: "strong", size: "text-[18px] leading-[28px]", maxScale: 1.4 },
  title: { font: "serif", size: "text-[28px] leading-[44px]", maxScale: 1.3 },
  heading: { font: "serif", size: "text-[20px] leading-[32px]", maxScale: 1.5 },
  subheading: { font: "serif", size: "text-[16px] leading-[26px]", maxScale: 1.8 },
  body: { font: "sans", size: "text-[15px] leading-[24px]", maxScale: 2 },
  bodyStrong: { font: "strong", size: "text-[15px] leading-[24px]", maxScale: 2 },
  label: { font: "sans", size: "text-[12px] leading-[19px]", maxScale: 2 },
  labelStrong: { font: "strong", size: "text-[12px] leading-[19px]", maxScale: 2 },
  caption: { font: "strong", size: "text-[11px] leading-[18px]", maxScale: 2 },
  cell: { font: "sans", size: "text-[10px] leading-[15px]", maxScale: 1.1 },
  cellStrong: { font: "strong", size: "text-[10px] leading-[15px]", maxScale: 1.1 },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  /** Selects the font for text that is not in the app's language. */
  language?: Language;
}

/** Set size and colour with `variant` and `color`, and use `className` only for layout. */
export function Text(props: TextProps): ReactNode {
  const { variant = "body", color = "primary", language, className = "", style, ...nativeProps } = props;
  const { font, size, maxScale } = VARIANTS[variant];
  const fontFamily = useFontFamily(font, language);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      className={`${size} ${className}`}
      style={[{ color: COLORS[color], fontFamily }, style]}
      {...nativeProps}
    />
  );
}
