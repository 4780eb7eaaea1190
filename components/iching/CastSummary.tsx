import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useFormatters } from "@/hooks/useFormatters";
import { getHexagram } from "@/lib/iching/hexagram";
import type { CastInterpretation } from "@/lib/iching/interpretation";
import type { LineValue } from "@/lib/iching/lines";
import { useExplanation } from "@/providers/ExplanationContext";

import { CastFigure } from "./HexagramFigure";
import { openHexagram } from "./openHexagram";

const FIGURE_WIDTH = 78;

interface TermChipProps {
  termId: "primary" | "changed" | "changingLines";
  /** Defaults to the title of the term. */
  label?: string;
}

function TermChip({ termId, label }: TermChipProps): ReactNode {
  const { t } = useTranslation("iching");
  const showExplanation = useExplanation();
  const title = t(`terms.${termId}.title`);
  return (
    <Chip
      label={label ?? title}
      color={termId === "changingLines" ? "lunar" : "iching"}
      icon="help-circle-outline"
      onPress={() => showExplanation({ title, body: t(`terms.${termId}.body`) })}
    />
  );
}

function HexagramColumn({ termId, lines }: { termId: "primary" | "changed"; lines: readonly LineValue[] }): ReactNode {
  const { t } = useTranslation("iching");
  const hexagram = getHexagram(lines);
  return (
    <View className="flex-1 items-center gap-3">
      <TermChip termId={termId} />
      <Touchable onPress={() => openHexagram(hexagram)} className="items-center self-stretch">
        <CastFigure lines={lines} width={FIGURE_WIDTH} />
        <Text variant="label" color="tertiary" className="pt-3 text-center">
          {t("hexagramNumber", { number: hexagram.kingWenNumber })}
        </Text>
        <Text variant="subheading" className="text-center">
          {t(`hexagrams.${hexagram.id}.name`)}
        </Text>
      </Touchable>
    </View>
  );
}

interface CastSummaryProps {
  lines: readonly LineValue[];
  interpretation: CastInterpretation;
}

export function CastSummary({ lines, interpretation }: CastSummaryProps): ReactNode {
  const { t } = useTranslation("iching");
  const { formatList } = useFormatters();
  const { changed, changingLineIndexes } = interpretation;
  const positions = formatList(changingLineIndexes.map((lineIndex) => String(lineIndex + 1)));
  return (
    <Card className="items-center gap-2">
      <View className="flex-row self-stretch">
        <HexagramColumn termId="primary" lines={lines} />
        {changed && (
          <>
            <View className="justify-center">
              <Icon name="arrow-forward" size={16} color="tertiary" />
            </View>
            <HexagramColumn termId="changed" lines={changed.lines} />
          </>
        )}
      </View>
      <TermChip termId="changingLines" label={changed ? t("changingLineList", { positions }) : t("noChangingLines")} />
      <View accessible className="items-center">
        <Text variant="label" color="tertiary" className="text-center">
          {t("lineValues")}
        </Text>
        <Text variant="labelStrong" color="secondary">
          {formatList(lines.map(String))}
        </Text>
      </View>
    </Card>
  );
}
