import { useTranslation } from "react-i18next";

import { type City, getAreaNames } from "@/lib/cities/cities";
import { useLanguage } from "@/providers/LanguageProvider";

interface CityLabels {
  formatCityName: (city: City) => string;
  /** The province or region, then the country. City names repeat, so this always accompanies the name. */
  formatCityArea: (city: City) => string;
}

export function useCityLabels(): CityLabels {
  const { t } = useTranslation("profiles");
  const language = useLanguage();
  const getAreaName = (areaId: string): string => getAreaNames(areaId)[language];

  function formatCityArea({ names, countryId, regionId, formerRegionId }: City): string {
    const country = getAreaName(countryId);
    // A Vietnamese province is identified by its name, which its capital often shares.
    if (regionId === null || regionId === names.vi) return country;
    const region = getAreaName(regionId);
    if (formerRegionId === null) return t("birthplace.area", { region, country });
    return t("birthplace.mergedArea", { region, formerRegion: getAreaName(formerRegionId), country });
  }

  return { formatCityName: (city) => city.names[language], formatCityArea };
}
