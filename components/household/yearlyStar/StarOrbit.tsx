import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Circle, G, Path } from "react-native-svg";

import { COLORS } from "@/constants/colors";
import { useFormatters } from "@/hooks/useFormatters";
import { YEARLY_STARS } from "@/lib/household/yearlyStar";

import { Diagram, DiagramText, RatingMark } from "../diagram/Diagram";
import { formatPoint, getPolarPoint } from "../diagram/geometry";
import { useHouseholdFormatters } from "../useHouseholdFormatters";

const ORBIT_RADIUS = 97;
const NODE_RADIUS = 32;
/** A four-pointed star whose upper ray points at the first node. */
const POINTER_PATH = "M0 -58Q2 -24 18 -20Q3 -17 0 -2Q-3 -17 -18 -20Q-2 -24 0 -58Z";

interface StarOrbitProps {
  firstYear: number;
  /** The indexes into `YEARLY_STARS` of nine consecutive years. */
  starIndexes: number[];
}

/** The nine-year cycle of stars, clockwise from `firstYear` at the top. */
export function StarOrbit({ firstYear, starIndexes }: StarOrbitProps): ReactNode {
  const { t } = useTranslation("household");
  const { formatList, formatYearName } = useFormatters();
  const { formatAnnotatedValue, formatLabeledValue } = useHouseholdFormatters();
  const nodes = starIndexes.map((starIndex, yearOffset) => {
    const { id, rating } = YEARLY_STARS[starIndex];
    return { year: String(firstYear + yearOffset), name: t(`yearlyStar.stars.${id}.name`), rating };
  });
  const descriptions = nodes.map(({ year, name, rating }) =>
    formatLabeledValue(year, formatAnnotatedValue(name, t(`ratings.${rating}`))),
  );

  return (
    <Diagram label={formatList(descriptions)}>
      <Path d={POINTER_PATH} fill={COLORS.yearlyStar} />
      <DiagramText y={20} fontSize={18}>
        {String(firstYear)}
      </DiagramText>
      <DiagramText y={36} color="secondary">
        {formatYearName(firstYear)}
      </DiagramText>
      {nodes.map(({ year, name, rating }, index) => (
        <G key={year} transform={`translate(${formatPoint(getPolarPoint(ORBIT_RADIUS, index / nodes.length))})`}>
          <Circle r={NODE_RADIUS} fill={COLORS[rating]} fillOpacity={0.12} />
          {index === 0 && <Circle r={NODE_RADIUS} fill="none" stroke={COLORS[rating]} strokeWidth={1.6} />}
          <DiagramText y={-12} fontSize={10} color="secondary">
            {year}
          </DiagramText>
          <DiagramText y={4} fontSize={10}>
            {name}
          </DiagramText>
          <RatingMark rating={rating} y={17} />
        </G>
      ))}
    </Diagram>
  );
}
