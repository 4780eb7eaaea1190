import { useTranslation } from "react-i18next";

import { getStemElement } from "@/lib/calendar/elements";
import { getPolarity } from "@/lib/calendar/polarity";
import { STEM_IDS } from "@/lib/calendar/stemBranch";

interface StemFormatters {
  /** "Canh" */
  formatStem: (stem: number) => string;
  /** "Dương Kim" */
  formatStemNature: (stem: number) => string;
}

export function useStemFormatters(): StemFormatters {
  const { t } = useTranslation(["bazi", "charts", "common"]);
  return {
    formatStem: (stem) => t(`common:stems.${STEM_IDS[stem]}`),
    formatStemNature: (stem) =>
      t("polarElement", {
        polarity: t(`charts:polarities.${getPolarity(stem)}`),
        element: t(`common:elements.${getStemElement(stem)}`),
      }),
  };
}
