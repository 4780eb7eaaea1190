import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { Text } from "@/components/ui/Text";
import { COLORS } from "@/constants/colors";
import { type Arrow, type BirthGrid, GRID_ROWS } from "@/lib/numerology/birthGrid";
import type { Digit } from "@/lib/numerology/reduction";

export const ARROW_STYLES = {
  full: { color: "good", dashPattern: undefined },
  empty: { color: "bad", dashPattern: "5 7" },
} as const;

/** In SVG units. */
const CELL_SIZE = 80;
const GRID_SIZE = 3 * CELL_SIZE;
/** A longer run, as in 11/11/1911, does not fit a cell. */
const MAX_REPEATED_DIGIT_COUNT = 3;

/** The digits run up each column, from 1 at the bottom left. */
function getCellCenter(digit: Digit): { x: number; y: number } {
  const columnIndex = Math.floor((digit - 1) / 3);
  const rowIndex = 2 - ((digit - 1) % 3);
  return { x: (columnIndex + 0.5) * CELL_SIZE, y: (rowIndex + 0.5) * CELL_SIZE };
}

function formatOccurrences(digit: Digit, occurrenceCount: number): string {
  return occurrenceCount > MAX_REPEATED_DIGIT_COUNT
    ? `${digit}×${occurrenceCount}`
    : String(digit).repeat(occurrenceCount);
}

function ArrowLine({ arrow }: { arrow: Arrow }): ReactNode {
  const start = getCellCenter(arrow.digits[0]);
  const end = getCellCenter(arrow.digits[2]);
  const { color, dashPattern } = ARROW_STYLES[arrow.kind];
  return (
    <Line
      x1={start.x}
      y1={start.y}
      x2={end.x}
      y2={end.y}
      stroke={COLORS[color]}
      strokeWidth={2}
      strokeDasharray={dashPattern}
    />
  );
}

/** The disc is opaque, so that an arrow passes behind the digit. */
function GridCell({ digit, occurrenceCount }: { digit: Digit; occurrenceCount: number }): ReactNode {
  return (
    <View className="flex-1 items-center justify-center border border-subtle">
      {occurrenceCount > 0 ? (
        <View className="h-11 min-w-11 items-center justify-center rounded-full bg-numerology px-2">
          <Text variant="figure" color="canvas" maxFontSizeMultiplier={1.1}>
            {formatOccurrences(digit, occurrenceCount)}
          </Text>
        </View>
      ) : (
        <View className="h-7 w-7 items-center justify-center rounded-full bg-sheet">
          <Text variant="label" color="tertiary" maxFontSizeMultiplier={1.1}>
            {digit}
          </Text>
        </View>
      )}
    </View>
  );
}

export function BirthGridChart({ grid }: { grid: BirthGrid }): ReactNode {
  const { t } = useTranslation(["numerology", "common"]);
  const separator = t("common:listSeparator");
  const label = t("grid.label", {
    present: grid.presentDigits.join(separator),
    missing: grid.missingDigits.join(separator),
  });
  return (
    <View accessible role="img" aria-label={label} className="w-full max-w-80 flex-row gap-2 self-center">
      <View className="justify-around">
        {GRID_ROWS.map(({ plane }) => (
          <Text key={plane} variant="label" color="secondary" maxFontSizeMultiplier={1.2}>
            {t(`grid.planes.${plane}`)}
          </Text>
        ))}
      </View>
      <View className="aspect-square flex-1 overflow-hidden rounded-compact bg-sheet">
        <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`} style={StyleSheet.absoluteFill}>
          {grid.arrows.map((arrow) => (
            <ArrowLine key={arrow.id} arrow={arrow} />
          ))}
        </Svg>
        {GRID_ROWS.map(({ plane, digits }) => (
          <View key={plane} className="flex-1 flex-row">
            {digits.map((digit) => (
              <GridCell key={digit} digit={digit} occurrenceCount={grid.digitCounts[digit]} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
