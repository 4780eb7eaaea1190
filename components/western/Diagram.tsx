import { type PropsWithChildren, type ReactNode, useRef } from "react";
import { type GestureResponderEvent, useWindowDimensions, View } from "react-native";
import Svg, { G, Text as SvgText } from "react-native-svg";

import { type ColorName, COLORS } from "@/constants/colors";
import { FONT_FAMILIES } from "@/constants/fonts";

import { DIAGRAM_SIZE, findTappedTarget, isTap, type Point } from "./diagramGeometry";

const MAX_WIDTH = 440;
const LABEL_FONT_SIZE = 10;
/** Half the height of a digit, in em. */
const BASELINE_OFFSET = 0.36;

interface DiagramProps<Target> extends PropsWithChildren {
  label: string;
  /** The distance from each side of the window. */
  windowMargin: number;
  targets: Target[];
  /** Receives null for a tap away from every target. */
  onTap: (target: Target | null) => void;
}

/**
 * A square SVG whose symbols are closer together than the minimum touch target. Separate buttons would overlap, so
 * the whole diagram receives the tap and reports the nearest target. Screen readers use the lists that follow it.
 */
export function Diagram<Target extends Point>(props: DiagramProps<Target>): ReactNode {
  const { label, windowMargin, targets, onTap, children } = props;
  const width = Math.min(useWindowDimensions().width - 2 * windowMargin, MAX_WIDTH);
  const touchStartRef = useRef<{ pagePoint: Point; diagramPoint: Point }>(null);

  // The location is read at the start, because Android measures a release from the view that is then under the finger.
  function handleGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }: GestureResponderEvent): void {
    const unitsPerPoint = DIAGRAM_SIZE / width;
    touchStartRef.current = {
      pagePoint: { x: pageX, y: pageY },
      diagramPoint: { x: locationX * unitsPerPoint, y: locationY * unitsPerPoint },
    };
  }

  function handleRelease({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const touchStart = touchStartRef.current;
    if (touchStart && isTap(touchStart.pagePoint, { x: pageX, y: pageY })) {
      onTap(findTappedTarget(targets, touchStart.diagramPoint));
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderRelease={handleRelease}
      // With "box-only", the touch location is relative to this view and never to a shape inside it.
      style={{ width, height: width, alignSelf: "center", pointerEvents: "box-only" }}
    >
      <Svg width={width} height={width} viewBox={`0 0 ${DIAGRAM_SIZE} ${DIAGRAM_SIZE}`}>
        {children}
      </Svg>
    </View>
  );
}

/** Use in place of `<G opacity>`, for which Android allocates a bitmap of the whole diagram per group on each draw. */
export function TranslucentGroup({ opacity, children }: PropsWithChildren<{ opacity: number }>): ReactNode {
  return (
    <G fillOpacity={opacity} strokeOpacity={opacity}>
      {children}
    </G>
  );
}

interface DiagramLabelProps extends Point {
  text: string;
  color: ColorName;
  fontSize?: number;
}

/** Digits or capitals, centred on `x` and `y`. */
export function DiagramLabel({ text, color, fontSize = LABEL_FONT_SIZE, x, y }: DiagramLabelProps): ReactNode {
  return (
    <SvgText
      x={x}
      y={y + fontSize * BASELINE_OFFSET}
      textAnchor="middle"
      fontFamily={FONT_FAMILIES.sans}
      fontSize={fontSize}
      fill={COLORS[color]}
    >
      {text}
    </SvgText>
  );
}
