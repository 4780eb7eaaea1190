import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TermEntry } from "@/components/charts/TermEntry";
import { useNaYinText } from "@/components/charts/useNaYinText";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/hooks/useFormatters";
import { getHiddenStems } from "@/lib/bazi/hiddenStems";
import { getLifeStage } from "@/lib/bazi/lifeStage";
import type { Pillar } from "@/lib/bazi/pillars";
import { getTenGod, type TenGodId } from "@/lib/bazi/tenGods";
import { getStemElement } from "@/lib/calendar/elements";

import { useStemFormatters } from "./useStemFormatters";

interface PillarSheetProps {
  pillar: Pillar;
  dayMaster: number;
  onClose: () => void;
}

interface StemEntryProps {
  stem: number;
  /** Null for the day master itself. */
  tenGod: TenGodId | null;
}

function StemEntry({ stem, tenGod }: StemEntryProps): ReactNode {
  const { t } = useTranslation(["bazi", "baziReadings"]);
  const { formatStem, formatStemNature } = useStemFormatters();
  const textKey = tenGod ? (`tenGods.${tenGod}` as const) : "concepts.dayMaster";
  return (
    <TermEntry
      term={`${formatStem(stem)} · ${t(textKey)}`}
      color={getStemElement(stem)}
      detail={formatStemNature(stem)}
      meaning={t(`baziReadings:${textKey}`)}
    />
  );
}

/** Explains every term on a pillar's card. */
export function PillarSheet({ pillar, dayMaster, onClose }: PillarSheetProps): ReactNode {
  const { t } = useTranslation(["bazi", "baziReadings"]);
  const { formatStemBranch } = useFormatters();
  const lifeStage = getLifeStage(dayMaster, pillar.branch);
  const naYin = useNaYinText(pillar);
  return (
    <BottomSheet title={t(`pillars.${pillar.id}`)} subtitle={formatStemBranch(pillar)} onClose={onClose}>
      <Text color="secondary">{t(`baziReadings:pillars.${pillar.id}`)}</Text>
      <Section title={t("heavenlyStem")} color="charts">
        <StemEntry stem={pillar.stem} tenGod={pillar.id === "day" ? null : getTenGod(dayMaster, pillar.stem)} />
      </Section>
      <Section title={t("concepts.hiddenStems")} color="charts">
        <Text variant="label" color="tertiary">
          {t("baziReadings:concepts.hiddenStems")}
        </Text>
        {getHiddenStems(pillar.branch).map(({ stem }) => (
          <StemEntry key={stem} stem={stem} tenGod={getTenGod(dayMaster, stem)} />
        ))}
      </Section>
      <Section title={t("concepts.lifeStage")} color="charts">
        <TermEntry
          term={t(`lifeStages.${lifeStage}`)}
          detail={t("baziReadings:concepts.lifeStage")}
          meaning={t(`baziReadings:lifeStages.${lifeStage}`)}
        />
      </Section>
      <Section title={t("concepts.naYin")} color="charts">
        <TermEntry
          term={naYin.name}
          color={naYin.element}
          detail={t("baziReadings:concepts.naYin")}
          meaning={naYin.meaning}
        />
      </Section>
    </BottomSheet>
  );
}
