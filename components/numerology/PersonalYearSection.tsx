import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "@/components/ui/Section";
import { useCurrentDate } from "@/hooks/useCurrentTime";
import { parseSolarDate, type SolarDate } from "@/lib/calendar/solarDate";
import { computePersonalYear } from "@/lib/numerology/dateNumbers";

import { NumberCard } from "./NumberCard";

/** The personal year of the current calendar year. Renders nothing for a birth in a later year. */
export function PersonalYearSection({ birthDate }: { birthDate: SolarDate }): ReactNode {
  const { t } = useTranslation("numerology");
  const { year } = parseSolarDate(useCurrentDate());
  if (birthDate.year > year) return null;

  const personalYear = computePersonalYear(birthDate, year);
  return (
    <Section title={t("sections.personalYear")} color="numerology">
      <NumberCard
        name={t("personalYear.name")}
        subtitle={t("personalYear.role", { year })}
        meaning={t(`personalYear.meanings.${personalYear.value}`)}
        method={t("personalYear.method")}
        total={personalYear}
      />
    </Section>
  );
}
