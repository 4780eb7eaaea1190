import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { Icon } from "@/components/ui/Icon";
import { DURATIONS_MS } from "@/constants/layout";
import { isChangingLine, isYangLine, type LineValue } from "@/lib/iching/lines";

/** Fractions of the figure's width. */
const LINE_THICKNESS_RATIO = 1 / 9;
const LINE_GAP_RATIO = 1 / 12;
const YIN_GAP_RATIO = 1 / 6;

const LINE_STAGGER_MS = 120;

interface HexagramFigureProps {
  /** Bottom first. */
  lines: readonly LineValue[];
  width: number;
}

function HexagramLine({ line, width }: { line: LineValue; width: number }): ReactNode {
  const segmentClasses = `flex-1 rounded-sm ${isChangingLine(line) ? "bg-lunar" : "bg-iching"}`;
  return (
    <View className="flex-row" style={{ width, height: width * LINE_THICKNESS_RATIO, gap: width * YIN_GAP_RATIO }}>
      <View className={segmentClasses} />
      {!isYangLine(line) && <View className={segmentClasses} />}
    </View>
  );
}

export function HexagramFigure({ lines, width }: HexagramFigureProps): ReactNode {
  return (
    <View aria-hidden className="flex-col-reverse" style={{ gap: width * LINE_GAP_RATIO }}>
      {lines.map((line, lineIndex) => (
        <HexagramLine key={lineIndex} line={line} width={width} />
      ))}
    </View>
  );
}

/** Fades the lines in from the bottom, with the traditional circle beside a 9 and cross beside a 6. */
export function CastFigure({ lines, width }: HexagramFigureProps): ReactNode {
  return (
    <View aria-hidden className="flex-col-reverse" style={{ gap: width * LINE_GAP_RATIO }}>
      {lines.map((line, lineIndex) => (
        <Animated.View key={lineIndex} entering={FadeIn.duration(DURATIONS_MS.fade).delay(lineIndex * LINE_STAGGER_MS)}>
          <HexagramLine line={line} width={width} />
          {isChangingLine(line) && (
            <View className="absolute -bottom-1 -right-4 -top-1 justify-center">
              <Icon name={isYangLine(line) ? "ellipse-outline" : "close"} size={13} color="lunar" />
            </View>
          )}
        </Animated.View>
      ))}
    </View>
  );
}
