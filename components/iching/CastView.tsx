import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { Hexagram } from "@/lib/iching/hexagram";
import { interpretCast, type Passage } from "@/lib/iching/interpretation";
import type { LineValue } from "@/lib/iching/lines";

import { CastSummary } from "./CastSummary";
import { PassageCard } from "./PassageCard";

function PassageHeader({ hexagram, isLeading }: { hexagram: Hexagram; isLeading: boolean }): ReactNode {
  const { t } = useTranslation("iching");
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text role="heading" variant="subheading" className="shrink">
        {t(`hexagrams.${hexagram.id}.name`)}
      </Text>
      {isLeading && <Chip label={t("leading")} color="lunar" icon="star" />}
    </View>
  );
}

/** The reading of six cast lines, bottom first. */
export function CastView({ lines }: { lines: readonly LineValue[] }): ReactNode {
  const { t } = useTranslation("iching");
  const interpretation = interpretCast(lines);
  const { ruleId, passages, contextPassages } = interpretation;

  function renderPassage(passage: Passage, index: number): ReactNode {
    const header = <PassageHeader hexagram={passage.hexagram} isLeading={passage === passages[0]} />;
    return <PassageCard key={index} passage={passage} header={header} />;
  }

  return (
    <>
      <CastSummary lines={lines} interpretation={interpretation} />
      <Section title={t("sections.answer")}>
        <Text variant="label" color="secondary">
          {t(`rules.${ruleId}`)}
        </Text>
        {passages.map(renderPassage)}
      </Section>
      {contextPassages.length > 0 && (
        <Section title={t("sections.context")} color="iching">
          {contextPassages.map(renderPassage)}
        </Section>
      )}
    </>
  );
}
