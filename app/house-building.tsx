import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { HouseBuildingResult } from "@/components/household/houseBuilding/HouseBuildingResult";
import { YearCheckScreen } from "@/components/household/YearCheckScreen";

export default function HouseBuildingRoute(): ReactNode {
  const { t } = useTranslation(["household", "lookups"]);
  return (
    <YearCheckScreen
      title={t("lookups:rows.house.title")}
      personTitle={t("house.owner")}
      color="house"
      ResultComponent={HouseBuildingResult}
    />
  );
}
