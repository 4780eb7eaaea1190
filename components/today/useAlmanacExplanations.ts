import { useTranslation } from "react-i18next";

import { useFormatters } from "@/hooks/useFormatters";
import type { DepartureSpiritId } from "@/lib/almanac/dayAlmanac";
import type { DayStar } from "@/lib/almanac/dayStars";
import { DEITIES } from "@/lib/almanac/deities";
import type { AlmanacHour } from "@/lib/almanac/hours";
import { getLunarMansionRating, type LunarMansionId } from "@/lib/almanac/lunarMansions";
import type { Officer } from "@/lib/almanac/officers";
import type { TabooDayId } from "@/lib/almanac/tabooDays";
import type { SolarTermId } from "@/lib/calendar/solarTerms";
import { getHourStemBranch } from "@/lib/calendar/stemBranch";
import { useExplanation } from "@/providers/ExplanationContext";

import { useAlmanacNames } from "./useAlmanacNames";

/** Each function opens the explanation sheet. */
interface AlmanacExplanations {
  explainStar: (star: DayStar) => void;
  explainOfficer: (officer: Officer) => void;
  explainDeity: (deityIndex: number) => void;
  explainHour: (hour: AlmanacHour, dayStem: number) => void;
  explainLunarMansion: (mansionId: LunarMansionId) => void;
  explainSolarTerm: (termId: SolarTermId) => void;
  explainTabooDay: (tabooDayId: TabooDayId) => void;
  explainDepartureSpirit: (spiritId: DepartureSpiritId) => void;
  explainStemBranch: () => void;
  explainClashingYears: () => void;
}

export function useAlmanacExplanations(): AlmanacExplanations {
  const { t, i18n } = useTranslation("almanac");
  // Unlike `useTranslation("almanacNotes")`, this evaluates the namespace only when a sheet opens.
  const getNote = i18n.getFixedT(null, "almanacNotes");
  const showExplanation = useExplanation();
  const { formatStemBranch, formatHourRange } = useFormatters();
  const { formatOfficer, formatSolarTerm, formatLunarMansion, formatAuspiciousness } = useAlmanacNames();

  return {
    explainStar: ({ id, polarity, weight }) => {
      const note = getNote(`stars.${id}`);
      showExplanation({
        title: t(`stars.${id}`),
        subtitle: `${getNote(`starPolarities.${polarity}`)} · ${getNote(`starWeights.${weight}`)}`,
        body: polarity === "bad" && weight === 1 ? `${note}\n\n${getNote("minorBadStar")}` : note,
      });
    },
    explainOfficer: ({ id, rating }) =>
      showExplanation({
        title: formatOfficer(id),
        subtitle: t(`qualities.${rating}`),
        body: getNote(`officers.${id}`),
      }),
    explainDeity: (deityIndex) => {
      const { id, auspicious } = DEITIES[deityIndex];
      showExplanation({
        title: t(`deities.${id}`),
        subtitle: formatAuspiciousness(auspicious),
        body: getNote(`deities.${id}`),
      });
    },
    explainHour: ({ branch, deity }, dayStem) => {
      const { id, auspicious } = DEITIES[deity];
      showExplanation({
        title: t("hours.name", { name: formatStemBranch(getHourStemBranch(dayStem, branch)) }),
        subtitle: [formatHourRange(branch), t(`deities.${id}`), formatAuspiciousness(auspicious)].join(" · "),
        body: getNote(`deities.${id}`),
      });
    },
    explainLunarMansion: (id) =>
      showExplanation({
        title: formatLunarMansion(id),
        subtitle: `${t("lunarMansion")} · ${t(`qualities.${getLunarMansionRating(id)}`)}`,
        body: getNote(`lunarMansions.${id}`),
      }),
    explainSolarTerm: (id) =>
      showExplanation({
        title: formatSolarTerm(id),
        subtitle: getNote("solarTerm"),
        body: getNote(`solarTerms.${id}`),
      }),
    explainTabooDay: (id) =>
      showExplanation({
        title: t(`tabooDays.${id}`),
        subtitle: t("sections.tabooDays"),
        body: getNote(`tabooDays.${id}`),
      }),
    explainDepartureSpirit: (id) =>
      showExplanation({ title: t(`departureSpirits.${id}`), body: getNote(`departureSpirits.${id}`) }),
    explainStemBranch: () => showExplanation({ title: getNote("stemBranch.title"), body: getNote("stemBranch.body") }),
    explainClashingYears: () => showExplanation({ title: t("sections.clashingYears"), body: getNote("clashingYears") }),
  };
}
