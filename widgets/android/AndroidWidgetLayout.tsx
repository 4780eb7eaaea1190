"use no memo";

import type { JSX } from "react";
import { FlexWidget, TextWidget, type TextWidgetStyle, type WidgetInfo } from "react-native-android-widget";

import type { WidgetRow } from "@/lib/widget/widgetRows";
import type { WidgetProps } from "@/widgets/widgetProps";

/** The side, in dp, of the square for which the sizes below are given. They scale with the widget's shorter side. */
const REFERENCE_SIDE_DP = 150;
/** A launcher may report a size of 0 before it has measured the widget. */
const MIN_SIDE_DP = 100;
const CORNER_RADIUS_DP = 20;

interface FittedTextProps {
  text: string;
  color: TextWidgetStyle["color"];
  fontSize: number;
  fontWeight?: TextWidgetStyle["fontWeight"];
}

/** One line that shrinks to the available width. Android resizes text only inside fixed bounds. */
function FittedText({ text, ...style }: FittedTextProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      allowFontScaling={false}
      style={{ ...style, width: "match_parent", height: Math.ceil(style.fontSize * 1.4), adjustsFontSizeToFit: true }}
    />
  );
}

interface DaySummaryProps {
  row: WidgetRow;
  colors: WidgetProps["colors"];
  scale: number;
}

function DaySummary({ row, colors, scale }: DaySummaryProps): JSX.Element {
  return (
    <FlexWidget style={{ width: "match_parent", height: "match_parent", justifyContent: "space-between" }}>
      <FittedText text={row.solarText} color={colors.primary} fontSize={13 * scale} />
      <FlexWidget style={{ width: "match_parent" }}>
        <FittedText text={row.lunarLabel} color={colors.secondary} fontSize={11 * scale} />
        <FittedText text={row.lunarText} color={colors.lunar} fontSize={32 * scale} fontWeight="500" />
        <FittedText text={row.stemBranchText} color={colors.primary} fontSize={14 * scale} />
      </FlexWidget>
      <FittedText text={row.scoreText} color={colors.rating} fontSize={14 * scale} fontWeight="500" />
    </FlexWidget>
  );
}

function formatAccessibilityLabel(row: WidgetRow): string {
  return `${row.solarText}. ${row.lunarLabel} ${row.lunarText}. ${row.stemBranchText}. ${row.scoreText}`;
}

/** The library calls these components as plain functions and draws the result to a bitmap, so they can use no hook. */
export function AndroidWidgetLayout(props: WidgetProps & { widgetInfo: WidgetInfo }): JSX.Element {
  const { url, colors, row, fallbackMessage = "", widgetInfo } = props;
  const scale = Math.max(Math.min(widgetInfo.width, widgetInfo.height), MIN_SIDE_DP) / REFERENCE_SIDE_DP;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={row ? formatAccessibilityLabel(row) : fallbackMessage}
      style={{
        width: "match_parent",
        height: "match_parent",
        justifyContent: "center",
        padding: Math.round(13 * scale),
        borderRadius: CORNER_RADIUS_DP,
        backgroundGradient: { from: colors.backgroundStart, to: colors.backgroundEnd, orientation: "TR_BL" },
      }}
    >
      {row ? (
        <DaySummary row={row} colors={colors} scale={scale} />
      ) : (
        <TextWidget text={fallbackMessage} style={{ color: colors.primary, fontSize: 14 }} />
      )}
    </FlexWidget>
  );
}
