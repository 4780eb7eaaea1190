import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { ReadingCard } from "@/components/ui/ReadingCard";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { SolarDate } from "@/lib/calendar/solarDate";
import { computeBirthGrid } from "@/lib/numerology/birthGrid";

import { ARROW_STYLES, BirthGridChart } from "./BirthGridChart";

/** The grid, then the meaning of each arrow and of each missing digit. */
export function BirthGridSections({ birthDate }: { birthDate: SolarDate }): ReactNode {
  const { t } = useTranslation("numerology");
  const grid = computeBirthGrid(birthDate);
  return (
    <>
      <Section title={t("sections.grid")} color="numerology">
        <Card className="gap-3">
          <BirthGridChart grid={grid} />
          <Text variant="label" color="tertiary">
            {t("grid.caption")}
          </Text>
        </Card>
      </Section>
      <Section title={t("sections.arrows")} color="numerology">
        {grid.arrows.length === 0 && <Notice message={t("grid.noArrows")} />}
        {grid.arrows.map(({ id, kind, digits }) => (
          <ReadingCard
            key={id}
            title={t(`arrows.${id}.name`)}
            body={t(`arrows.${id}.meaning`)}
            badge={
              <Chip label={t(`arrowKinds.${kind}`, { digits: digits.join("-") })} color={ARROW_STYLES[kind].color} />
            }
          />
        ))}
      </Section>
      <Section title={t("sections.missingDigits")} color="numerology">
        {grid.missingDigits.map((digit) => (
          <ReadingCard
            key={digit}
            title={t(`missingDigits.${digit}.name`)}
            body={t(`missingDigits.${digit}.meaning`)}
            badge={<Chip label={t("grid.missingDigit", { digit })} color="numerology" />}
          />
        ))}
      </Section>
    </>
  );
}
