import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import type { SolarDate } from "@/lib/calendar/solarDate";
import { computePinnacles } from "@/lib/numerology/pinnacles";
import { toNumberKey } from "@/lib/text/formatters";

import { NumberCard } from "./NumberCard";
import { PinnaclePyramid } from "./PinnaclePyramid";

export function PinnacleSection({ birthDate }: { birthDate: SolarDate }): ReactNode {
  const { t } = useTranslation(["numerology", "common"]);
  const pinnacles = computePinnacles(birthDate);
  return (
    <Section title={t("sections.pinnacles")} color="numerology">
      <Card>
        <PinnaclePyramid pinnacles={pinnacles} />
      </Card>
      {pinnacles.peaks.map((peak, index) => (
        <NumberCard
          key={index}
          name={t(`pinnacle.names.${toNumberKey(index + 1)}`)}
          subtitle={t("pinnacle.role", { age: peak.age, year: peak.calendarYear })}
          meaning={t(`pinnacle.meanings.${peak.value}`)}
          method={t(`pinnacle.methods.${toNumberKey(index + 1)}`)}
          steps={peak.fields.map((reduction) => ({ label: t(`common:units.${reduction.field}`), reduction }))}
          total={peak}
        />
      ))}
    </Section>
  );
}
