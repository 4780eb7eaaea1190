import { useTranslation } from "react-i18next";

import { type City, getAreaNames } from "@/lib/cities/cities";
import { useLanguage } from "@/providers/LanguageProvider";

/** Returns a function that names a city's province or region and its country, which tell equal city names apart. */
export function useCityAreaFormatter(): (city: City) => string {
  const { t } = useTranslation("profiles");
  const language = useLanguage();
  const getAreaName = (areaId: string): string => getAreaNames(areaId)[language];

  return ({ names, countryId, regionId, formerRegionId }) => {
    const country = getAreaName(countryId);
    // A Vietnamese province is identified by its name, which its capital often shares.
    if (regionId === null || regionId === names.vi) return country;
    const region = getAreaName(regionId);
    if (formerRegionId === null) return t("birthplace.area", { region, country });
    return t("birthplace.mergedArea", { region, formerRegion: getAreaName(formerRegionId), country });
  };
}
