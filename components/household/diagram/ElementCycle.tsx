import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Circle, G, Path } from "react-native-svg";

import { Text } from "@/components/ui/Text";
import { COLORS } from "@/constants/colors";
import { type Element, ELEMENTS, getElementRelation } from "@/lib/calendar/elements";

import { Diagram, DiagramText } from "./Diagram";
import { formatPoint, getPolarPoint, type Point } from "./geometry";

const DIAGRAM_HEIGHT = 180;
const CYCLE_RADIUS = 66;
const NODE_RADIUS = 22;
/** The distance from a node's centre to the end of an arrow. */
const ARROW_INSET = NODE_RADIUS + 3;

interface ElementPair {
  source: Element;
  target: Element;
}

const ARROWS: ElementPair[] = ELEMENTS.flatMap((source) => ELEMENTS.map((target) => ({ source, target }))).filter(
  ({ source, target }) => ["generates", "controls"].includes(getElementRelation(source, target)),
);

function getNodeCenter(element: Element): Point {
  return getPolarPoint(CYCLE_RADIUS, ELEMENTS.indexOf(element) / ELEMENTS.length);
}

function ElementArrow({ source, target, isHighlighted }: ElementPair & { isHighlighted: boolean }): ReactNode {
  const start = getNodeCenter(source);
  const end = getNodeCenter(target);
  const angleDegrees = (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
  const tipX = Math.hypot(end.x - start.x, end.y - start.y) - ARROW_INSET;
  const isControlling = getElementRelation(source, target) === "controls";
  return (
    <G
      transform={`translate(${formatPoint(start)}) rotate(${angleDegrees.toFixed(2)})`}
      fill="none"
      stroke={COLORS[isHighlighted ? source : "outline"]}
      strokeWidth={isHighlighted ? 1.5 : 1}
    >
      <Path d={`M${ARROW_INSET} 0H${tipX}`} strokeDasharray={isControlling ? "3 4" : undefined} />
      <Path d={`M${tipX - 6} -4l6 4l-6 4`} />
    </G>
  );
}

/** The generating and controlling cycles. `highlightedElements` and the arrows between them are drawn in colour. */
export function ElementCycle({ highlightedElements }: { highlightedElements: readonly Element[] }): ReactNode {
  const { t } = useTranslation(["household", "common"]);
  const isHighlighted = (element: Element): boolean => highlightedElements.includes(element);
  return (
    <View>
      <Diagram label={t("elementCycle.description")} height={DIAGRAM_HEIGHT}>
        {ARROWS.map(({ source, target }) => (
          <ElementArrow
            key={`${source}-${target}`}
            source={source}
            target={target}
            isHighlighted={isHighlighted(source) && isHighlighted(target)}
          />
        ))}
        {ELEMENTS.map((element) => {
          const outlineColor = COLORS[isHighlighted(element) ? element : "outline"];
          return (
            <G key={element} transform={`translate(${formatPoint(getNodeCenter(element))})`}>
              <Circle r={NODE_RADIUS} fill={outlineColor} fillOpacity={0.14} stroke={outlineColor} />
              <DiagramText y={4} color={isHighlighted(element) ? element : "tertiary"}>
                {t(`common:elements.${element}`)}
              </DiagramText>
            </G>
          );
        })}
      </Diagram>
      <Text variant="label" color="tertiary" className="text-center">
        {t("elementCycle.legend")}
      </Text>
    </View>
  );
}
