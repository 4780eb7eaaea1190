import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AdjustedTimeChip } from "@/components/charts/AdjustedTimeChip";
import { ChartBasis } from "@/components/charts/ChartBasis";
import { MissingTimeNotice } from "@/components/charts/MissingTimeNotice";
import { useInstantText } from "@/components/charts/useInstantText";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { useChart } from "@/hooks/useChart";
import { computeBaZiChart } from "@/lib/bazi/baZiChart";
import { computeDayMasterStrength } from "@/lib/bazi/strength";
import { findTermSplit } from "@/lib/bazi/termSplit";
import type { Profile } from "@/stores/profileStore";

import { DayMasterSection } from "./DayMasterSection";
import { ElementSection } from "./ElementSection";
import { LuckSection } from "./LuckSection";
import { NaYinSection } from "./NaYinSection";
import { PillarRow } from "./PillarRow";
import { SymbolicStarSection } from "./SymbolicStarSection";
import { TenGodSection } from "./TenGodSection";
import { TermSideSelector } from "./TermSideSelector";
import { YearBoundaryNotice } from "./YearBoundaryNotice";

export function BaZiView({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation(["bazi", "almanac"]);
  const termSplit = findTermSplit(profile);
  const [termSide, setTermSide] = useState(termSplit?.noonSide);
  const chart = useChart("bazi", profile, computeBaZiChart, termSide);
  const { clock, monthTerm, pillars } = chart;
  const strength = computeDayMasterStrength(pillars);

  const monthStartText = useInstantText(monthTerm.startUtcMillis, clock.offsetMinutes);
  const monthTermNote = t("monthTerm", { term: t(`almanac:solarTerms.${monthTerm.id}`), time: monthStartText });

  return (
    <>
      {pillars.hour === null && <MissingTimeNotice profileId={profile.id} message={t("missingTime")} />}
      {termSplit && termSide && <TermSideSelector termSplit={termSplit} value={termSide} onChange={setTermSide} />}
      <AdjustedTimeChip clock={clock} recordedTime={profile.birthTime} />
      <PillarRow pillars={pillars} />
      <YearBoundaryNotice chart={chart} />
      <DayMasterSection pillars={pillars} strength={strength} />
      <ElementSection elementPoints={strength.elementPoints} />
      <TenGodSection pillars={pillars} />
      <LuckSection chart={chart} />
      <NaYinSection yearPillar={pillars.year} />
      <SymbolicStarSection pillars={pillars} />
      <ChartBasis clock={clock} recordedTime={profile.birthTime} notes={[monthTermNote]} />
      <Disclaimer />
    </>
  );
}
