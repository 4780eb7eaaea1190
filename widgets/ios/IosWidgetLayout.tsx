import { Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { JSX } from "react";

import type { WidgetProps } from "@/widgets/widgetProps";

/**
 * The "widget" directive compiles this function to a string, which the extension evaluates. Its body can use only its
 * parameters and the exports of @expo/ui: no module constant, and no syntax that needs a Babel helper, such as spread.
 */
export function IosWidgetLayout(props: Partial<WidgetProps>, environment: WidgetEnvironment): JSX.Element {
  "widget";
  const { url, colors, row, fallbackMessage } = props;

  // WidgetKit's loading placeholder has no props.
  if (url === undefined || colors === undefined) return <Spacer modifiers={[containerBackground("black", "widget")]} />;

  const backgroundGradient = {
    type: "linearGradient" as const,
    colors: [colors.backgroundStart, colors.backgroundEnd],
    startPoint: { x: 1, y: 0 },
    endPoint: { x: 0, y: 1 },
  };
  // iOS 16 has no content margins and ignores containerBackground.
  const surfaceModifiers = environment.widgetContentMargins
    ? [containerBackground(backgroundGradient, "widget")]
    : [padding({ all: 16 }), background(colors.backgroundEnd)];
  const rootModifiers = [
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "leading" }),
    minimumScaleFactor(0.5),
    accessibilityElement("combine"),
    widgetURL(url),
  ].concat(surfaceModifiers);

  if (row === undefined) {
    return (
      <VStack modifiers={rootModifiers}>
        <Text modifiers={[font({ size: 15 }), foregroundStyle(colors.primary)]}>{fallbackMessage}</Text>
      </VStack>
    );
  }

  return (
    <VStack alignment="leading" spacing={0} modifiers={rootModifiers.concat(lineLimit(1))}>
      <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.primary)]}>{row.solarText}</Text>
      <Spacer minLength={2} />
      <Text modifiers={[font({ size: 11 }), foregroundStyle(colors.secondary)]}>{row.lunarLabel}</Text>
      <Text modifiers={[font({ size: 34, weight: "medium" }), foregroundStyle(colors.lunar)]}>{row.lunarText}</Text>
      <Text modifiers={[font({ size: 14 }), foregroundStyle(colors.primary)]}>{row.stemBranchText}</Text>
      <Spacer minLength={2} />
      <Text modifiers={[font({ size: 14, weight: "medium" }), foregroundStyle(colors.rating)]}>{row.scoreText}</Text>
    </VStack>
  );
}
