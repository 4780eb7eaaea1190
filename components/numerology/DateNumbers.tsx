import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { LOOKUP_GRADIENTS } from "@/constants/colors";
import type { SolarDate } from "@/lib/calendar/solarDate";
import { computeLifePath, computeRulingNumber, type RulingNumber } from "@/lib/numerology/dateNumbers";
import type { Reduction } from "@/lib/numerology/reduction";

import { Calculation } from "./Calculation";
import { formatRulingNumber } from "./formatting";
import { NumberCard } from "./NumberCard";

function RulingNumberCard({ rulingNumber }: { rulingNumber: Reduction<RulingNumber> }): ReactNode {
  const { t } = useTranslation("numerology");
  const name = t("rulingNumber.name");
  const figure = formatRulingNumber(rulingNumber.value);
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <View
          accessible
          role="img"
          aria-label={`${name}: ${figure}`}
          className="h-[88px] w-[88px] items-center justify-center overflow-hidden rounded-full"
        >
          <LinearGradient colors={LOOKUP_GRADIENTS.numerology} style={StyleSheet.absoluteFill} />
          <Text variant="figureLarge">{figure}</Text>
        </View>
        <View className="flex-1">
          <Text variant="labelStrong" color="numerology">
            {name}
          </Text>
          <Text role="heading" variant="heading">
            {t(`rulingNumber.titles.${rulingNumber.value}`)}
          </Text>
          <Text variant="label" color="tertiary">
            {t("rulingNumber.role")}
          </Text>
        </View>
      </View>
      <Text color="secondary">{t(`rulingNumber.meanings.${rulingNumber.value}`)}</Text>
      <Calculation name={name} method={t("rulingNumber.method")} total={rulingNumber} />
    </Card>
  );
}

/** The ruling number, and the life path when the two methods disagree. */
export function DateNumbers({ birthDate }: { birthDate: SolarDate }): ReactNode {
  const { t } = useTranslation(["numerology", "common"]);
  const rulingNumber = computeRulingNumber(birthDate);
  const lifePath = computeLifePath(birthDate);
  return (
    <>
      <RulingNumberCard rulingNumber={rulingNumber} />
      {lifePath.value !== rulingNumber.value && (
        <NumberCard
          name={t("lifePath.name")}
          subtitle={t("lifePath.role")}
          meaning={t(`lifePath.meanings.${lifePath.value}`)}
          method={t("lifePath.method")}
          steps={lifePath.fields.map((reduction) => ({ label: t(`common:units.${reduction.field}`), reduction }))}
          total={lifePath}
        />
      )}
    </>
  );
}
