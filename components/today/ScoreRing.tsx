import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Text } from "@/components/ui/Text";
import { COLORS } from "@/constants/colors";
import { MAX_SCORE } from "@/lib/almanac/dayScore";
import { getScoreRating } from "@/lib/almanac/rating";

const SIZES = {
  large: { diameter: 80, strokeWidth: 6, textVariant: "figureLarge" },
  small: { diameter: 48, strokeWidth: 4, textVariant: "bodyStrong" },
} as const;

export function ScoreRing({ score, size }: { score: number; size: keyof typeof SIZES }): ReactNode {
  const { diameter, strokeWidth, textVariant } = SIZES[size];
  const centre = diameter / 2;
  const radius = centre - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: centre, cy: centre, r: radius, strokeWidth, fill: "none" };
  return (
    <View className="items-center justify-center" style={{ width: diameter, height: diameter }}>
      <Svg aria-hidden width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={COLORS.hairline} />
        <Circle
          {...circleProps}
          stroke={COLORS[getScoreRating(score)]}
          strokeLinecap="round"
          strokeDasharray={[(circumference * score) / MAX_SCORE, circumference]}
          transform={`rotate(-90 ${centre} ${centre})`}
        />
      </Svg>
      <Text variant={textVariant} maxFontSizeMultiplier={1}>
        {score}
      </Text>
      {size === "large" && (
        <Text variant="label" color="tertiary" maxFontSizeMultiplier={1} className="-mt-2.5 mb-1">
          /{MAX_SCORE}
        </Text>
      )}
    </View>
  );
}
