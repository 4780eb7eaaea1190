import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Polyline } from "react-native-svg";

import { Text } from "@/components/ui/Text";
import { COLORS } from "@/constants/colors";
import type { Pinnacles } from "@/lib/numerology/pinnacles";

interface Point {
  x: number;
  y: number;
}

/** All lengths are in points. The width fits a card on a screen 320 wide. */
const CHART_SIZE = { width: 252, height: 268 };
const NODE_RADIUS = 18;
const NODE_WIDTH = 64;

const BASE_FIELDS = ["month", "day", "year"] as const;
const BASE_CENTERS = { month: { x: 22, y: 228 }, day: { x: 126, y: 228 }, year: { x: 230, y: 228 } };
const FIRST_CENTER = { x: 82, y: 160 };
const SECOND_CENTER = { x: 170, y: 160 };

/** Each peak is joined to the two nodes that it adds. */
const PEAK_LAYOUTS = [
  { left: BASE_CENTERS.month, center: FIRST_CENTER, right: BASE_CENTERS.day },
  { left: BASE_CENTERS.day, center: SECOND_CENTER, right: BASE_CENTERS.year },
  { left: FIRST_CENTER, center: { x: 126, y: 98 }, right: SECOND_CENTER },
  { left: BASE_CENTERS.month, center: { x: 126, y: 20 }, right: BASE_CENTERS.year },
];

interface PyramidNodeProps {
  center: Point;
  value: number;
  caption: string;
  isPeak?: boolean;
}

function PyramidNode({ center, value, caption, isPeak }: PyramidNodeProps): ReactNode {
  return (
    <View
      className="absolute items-center"
      style={{ left: center.x - NODE_WIDTH / 2, top: center.y - NODE_RADIUS, width: NODE_WIDTH }}
    >
      <View
        className={`items-center justify-center rounded-full ${isPeak ? "bg-numerology" : "border border-outline bg-sheet"}`}
        style={{ width: 2 * NODE_RADIUS, height: 2 * NODE_RADIUS }}
      >
        <Text variant="bodyStrong" color={isPeak ? "canvas" : "primary"} maxFontSizeMultiplier={1.1}>
          {value}
        </Text>
      </View>
      <View className={`mt-0.5 rounded-full px-1.5 ${isPeak ? "bg-sheet" : ""}`}>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.1}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

export function PinnaclePyramid({ pinnacles: { base, peaks } }: { pinnacles: Pinnacles }): ReactNode {
  const { t } = useTranslation(["numerology", "common"]);
  const values = peaks.map(({ value }) => value).join(t("common:listSeparator"));
  return (
    <View
      accessible
      role="img"
      aria-label={t("pinnacle.pyramidLabel", { values })}
      className="self-center"
      style={CHART_SIZE}
    >
      <Svg {...CHART_SIZE}>
        {PEAK_LAYOUTS.map(({ left, center, right }, index) => (
          <Polyline
            key={index}
            points={[left, center, right].map((point) => `${point.x},${point.y}`).join(" ")}
            fill="none"
            stroke={COLORS.numerology}
            strokeOpacity={0.4}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
      {BASE_FIELDS.map((field) => (
        <PyramidNode
          key={field}
          center={BASE_CENTERS[field]}
          value={base[field].value}
          caption={t(`common:units.${field}`)}
        />
      ))}
      {peaks.map(({ value, age }, index) => (
        <PyramidNode
          key={age}
          isPeak
          center={PEAK_LAYOUTS[index].center}
          value={value}
          caption={t("pinnacle.age", { age })}
        />
      ))}
    </View>
  );
}
