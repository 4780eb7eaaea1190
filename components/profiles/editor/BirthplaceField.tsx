import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ButtonField } from "@/components/ui/Field";
import { type City, findCity } from "@/lib/cities/cities";

import { CitySheet } from "./CitySheet";
import type { DraftFieldsProps } from "./draftFieldsProps";
import { useCityLabels } from "./useCityLabels";

export function BirthplaceField({ draft: { birthplace }, errors, onChange }: DraftFieldsProps): ReactNode {
  const { t } = useTranslation(["profiles", "common"]);
  const { formatCityName, formatCityArea } = useCityLabels();
  const [isOpen, setIsOpen] = useState(false);
  const city = birthplace && findCity(birthplace.placeId);
  // A profile keeps its coordinates when a later release drops its city.
  const coordinates = birthplace && `${birthplace.lat}, ${birthplace.lon}`;

  function selectCity({ id, lat, lon, zoneId }: City): void {
    onChange({ birthplace: { placeId: id, lat, lon, zoneId } });
    setIsOpen(false);
  }

  return (
    <View>
      <ButtonField
        label={t("birthplace.label")}
        icon="search"
        text={city ? formatCityName(city) : coordinates}
        placeholder={t("common:choose")}
        hint={city ? formatCityArea(city) : undefined}
        error={errors.birthplace ? t("birthplace.required") : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CitySheet onSelect={selectCity} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
