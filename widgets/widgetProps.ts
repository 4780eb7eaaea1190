import { BACKGROUND_COLORS, COLORS } from "@/constants/colors";
import type { WidgetRow } from "@/lib/widget/widgetRows";

/** Also the name of the Swift and Kotlin types that `plugins/` adds. */
export const WIDGET_NAME = "LunarDateWidget";

const OPEN_TODAY_URL = "tinhlich:///open-today";

type HexColor = `#${string}`;

/** The input of both layouts. iOS stores it in UserDefaults, which accepts no null or undefined value. */
export interface WidgetProps {
  url: string;
  colors: Record<"backgroundStart" | "backgroundEnd" | "primary" | "secondary" | "lunar" | "rating", HexColor>;
  row?: WidgetRow;
  /** Shown when `row` is absent. */
  fallbackMessage?: string;
}

export function createWidgetProps(content: Pick<WidgetProps, "row" | "fallbackMessage">): WidgetProps {
  return {
    ...content,
    url: OPEN_TODAY_URL,
    colors: {
      backgroundStart: BACKGROUND_COLORS.blue,
      backgroundEnd: COLORS.canvas,
      primary: COLORS.primary,
      secondary: COLORS.secondary,
      lunar: COLORS.lunar,
      rating: COLORS[content.row?.rating ?? "neutral"],
    },
  };
}
