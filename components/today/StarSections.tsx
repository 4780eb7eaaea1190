import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { DayAlmanac } from "@/lib/almanac/dayAlmanac";
import { getDayStarsById } from "@/lib/almanac/dayStars";

import { useAlmanacExplanations } from "./useAlmanacExplanations";

/** The good stars, the bad stars and any taboo days, as chips that open their explanations. */
export function StarSections({ almanac }: { almanac: DayAlmanac }): ReactNode {
  const { t } = useTranslation("almanac");
  const { explainStar, explainTabooDay } = useAlmanacExplanations();
  return (
    <>
      {(["good", "bad"] as const).map((polarity) => {
        const stars = getDayStarsById(almanac[`${polarity}Stars`]);
        return (
          <Section key={polarity} title={t(`sections.${polarity}Stars`)} color={polarity}>
            <ChipGroup>
              {stars.length === 0 && <Text color="tertiary">{t("noStars")}</Text>}
              {stars.map((star) => (
                <Chip key={star.id} label={t(`stars.${star.id}`)} color={polarity} onPress={() => explainStar(star)} />
              ))}
            </ChipGroup>
          </Section>
        );
      })}
      {almanac.tabooDays.length > 0 && (
        <Section title={t("sections.tabooDays")} color="fire">
          <ChipGroup>
            {almanac.tabooDays.map((id) => (
              <Chip key={id} label={t(`tabooDays.${id}`)} color="fire" onPress={() => explainTabooDay(id)} />
            ))}
          </ChipGroup>
        </Section>
      )}
    </>
  );
}
