import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { DreamEntry } from "@/lib/dreams/dreamEntries";
import { capitalizeFirstLetter } from "@/lib/text/capitalize";
import type dreamText from "@/locales/vi/dreams.json";
import { useLanguage } from "@/providers/LanguageProvider";
import { useSettingsStore } from "@/stores/settingsStore";

type MeaningKey = keyof typeof dreamText.meanings;

/** Shows the Vietnamese wording in every language, because that is what the region switch changes. */
export const DreamCard = memo(function DreamCard({ entry }: { entry: DreamEntry }): ReactNode {
  const { t } = useTranslation("dreams");
  const language = useLanguage();
  const region = useSettingsStore((settings) => settings.value.dreamRegion);
  const otherRegion = region === "north" ? "south" : "north";
  return (
    <Card className="gap-2">
      <View>
        <View className="flex-row flex-wrap items-baseline gap-x-3">
          <Text role="heading" variant="heading" className="shrink">
            {language === "vi" ? capitalizeFirstLetter(entry[region]) : entry[language]}
          </Text>
          {language !== "vi" && (
            <Text variant="bodyStrong" color="dreams" language="vi" accessibilityLanguage="vi" className="shrink">
              {entry[region]}
            </Text>
          )}
        </View>
        <Text variant="label" color="tertiary">
          {entry.north === entry.south
            ? t("sameWording")
            : t(`otherWording.${otherRegion}`, { wording: entry[otherRegion] })}
        </Text>
      </View>
      <Text color="secondary">{t(`meanings.${entry.key as MeaningKey}`)}</Text>
    </Card>
  );
});
