import { useTranslation } from "react-i18next";

import type { LunarMansionId } from "@/lib/almanac/lunarMansions";
import type { OfficerId } from "@/lib/almanac/officers";
import type { SolarTermId } from "@/lib/calendar/solarTerms";

/** Examples are in Vietnamese. */
interface AlmanacNames {
  /** "Trực Khai" */
  formatOfficer: (officerId: OfficerId) => string;
  /** "Tiết Tiểu Hàn" */
  formatSolarTerm: (termId: SolarTermId) => string;
  /** "Sao Giác" */
  formatLunarMansion: (mansionId: LunarMansionId) => string;
  /** "Hoàng đạo" or "Hắc đạo" */
  formatAuspiciousness: (auspicious: boolean) => string;
}

export function useAlmanacNames(): AlmanacNames {
  const { t } = useTranslation("almanac");
  return {
    formatOfficer: (officerId) => t("officerName", { name: t(`officers.${officerId}`) }),
    formatSolarTerm: (termId) => t("solarTermName", { name: t(`solarTerms.${termId}`) }),
    formatLunarMansion: (mansionId) => t("lunarMansionName", { name: t(`lunarMansions.${mansionId}`) }),
    formatAuspiciousness: (auspicious) => t(auspicious ? "auspicious" : "inauspicious"),
  };
}
