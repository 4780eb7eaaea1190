import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TermEntry } from "@/components/charts/TermEntry";
import { ReadingCard } from "@/components/ui/ReadingCard";
import { useFormatters } from "@/hooks/useFormatters";
import type { Palace } from "@/lib/ziwei/palaceContents";

interface PalaceIntroductionProps {
  palace: Palace;
  isActiveDecade: boolean;
}

/** What a palace stands for and, when it rules the viewed decade, the theme of those ten years. */
export function PalaceIntroduction({ palace, isActiveDecade }: PalaceIntroductionProps): ReactNode {
  const { t } = useTranslation(["ziwei", "ziweiReadings"]);
  const { formatStemBranch } = useFormatters();
  return (
    <ReadingCard
      title={t(`palaceTitles.${palace.id}`)}
      subtitle={formatStemBranch(palace)}
      body={t(`ziweiReadings:palaces.${palace.id}`)}
    >
      {isActiveDecade && (
        <TermEntry
          term={t("concepts.decadeCycle")}
          color="good"
          detail={t("cycles.ageAndYearRange", { ...palace.decade })}
          meaning={t(`ziweiReadings:decades.${palace.id}`)}
        />
      )}
    </ReadingCard>
  );
}
