import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ButtonField } from "@/components/ui/Field";
import { type City, findCity, formatBirthplace } from "@/lib/cities/cities";
import { useLanguage } from "@/providers/LanguageProvider";

import { CitySheet } from "./CitySheet";
import type { DraftFieldsProps } from "./draftFieldsProps";
import { useCityAreaFormatter } from "./useCityAreaFormatter";

export function BirthplaceField({ draft: { birthplace }, errors, onChange }: DraftFieldsProps): ReactNode {
  const { t } = useTranslation(["profiles", "common"]);
  const language = useLanguage();
  const formatCityArea = useCityAreaFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const city = birthplace && findCity(birthplace.placeId);

  function selectCity({ id, lat, lon, zoneId }: City): void {
    onChange({ birthplace: { placeId: id, lat, lon, zoneId } });
    setIsOpen(false);
  }

  return (
    <View>
      <ButtonField
        label={t("birthplace.label")}
        icon="search"
        text={birthplace && formatBirthplace(birthplace, language)}
        placeholder={t("common:choose")}
        hint={city ? formatCityArea(city) : undefined}
        error={errors.birthplace ? t("birthplace.required") : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CitySheet onSelect={selectCity} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
