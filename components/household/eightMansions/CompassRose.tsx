import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Circle, Path } from "react-native-svg";

import { COLORS } from "@/constants/colors";
import { useFormatters } from "@/hooks/useFormatters";
import { DIRECTIONS } from "@/lib/calendar/directions";
import { getMansionAt, getMansionRating } from "@/lib/household/eightMansions";
import { TRIGRAM_IDS, TRIGRAM_PATTERNS } from "@/lib/iching/trigrams";

import { Diagram, DiagramText, RatingMark } from "../diagram/Diagram";
import { RingSector } from "../diagram/RingSector";
import { useHouseholdFormatters } from "../useHouseholdFormatters";

const RING_INNER_RADIUS = 60;
const HUB_RADIUS = 36;
const NORTH_POINT_PATH = "M0 -57L7 -35H-7Z";
const YANG_LINE_PATH = "h30";
const YIN_LINE_PATH = "h12m6 0h12";

/** Draws the three lines upward from just above the hub's centre. */
function formatTrigramPath(trigramIndex: number): string {
  return [...TRIGRAM_PATTERNS[trigramIndex]]
    .map((line, lineIndex) => `M-15 ${-3 - 8 * lineIndex}${line === "1" ? YANG_LINE_PATH : YIN_LINE_PATH}`)
    .join("");
}

/** The eight directions with their mansions, north at the top, around the personal trigram. */
export function CompassRose({ trigramIndex }: { trigramIndex: number }): ReactNode {
  const { t } = useTranslation(["household", "common"]);
  const { formatList } = useFormatters();
  const { formatAnnotatedValue, formatLabeledValue } = useHouseholdFormatters();
  const sectors = DIRECTIONS.map((direction, directionIndex) => {
    const mansion = getMansionAt(trigramIndex, directionIndex);
    return {
      directionName: t(`common:directions.${direction}`),
      mansionName: t(`mansions.${mansion}.name`),
      rating: getMansionRating(mansion),
    };
  });
  const descriptions = sectors.map(({ directionName, mansionName, rating }) =>
    formatLabeledValue(directionName, formatAnnotatedValue(mansionName, t(`ratings.${rating}`))),
  );

  return (
    <Diagram label={formatList(descriptions)}>
      {sectors.map(({ directionName, mansionName, rating }, index) => (
        <RingSector
          key={directionName}
          index={index}
          sectorCount={sectors.length}
          innerRadius={RING_INNER_RADIUS}
          color={rating}
        >
          <DiagramText y={-7}>{directionName}</DiagramText>
          <DiagramText y={7} fontSize={10} color={rating}>
            {mansionName}
          </DiagramText>
          <RatingMark rating={rating} y={19} />
        </RingSector>
      ))}
      {DIRECTIONS.map((direction, index) => (
        <Path
          key={direction}
          d={NORTH_POINT_PATH}
          transform={`rotate(${(360 * index) / DIRECTIONS.length})`}
          fill={direction === "N" ? COLORS.gold : COLORS.outline}
        />
      ))}
      <Circle r={HUB_RADIUS} fill={COLORS.sheet} stroke={COLORS.gold} />
      <Path d={formatTrigramPath(trigramIndex)} stroke={COLORS.gold} strokeWidth={4.5} />
      <DiagramText y={18} fontSize={13}>
        {t(`common:trigrams.${TRIGRAM_IDS[trigramIndex]}`)}
      </DiagramText>
    </Diagram>
  );
}
