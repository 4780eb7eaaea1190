import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { YearCheckScreen } from "@/components/household/YearCheckScreen";
import { YearlyStarResult } from "@/components/household/yearlyStar/YearlyStarResult";

export default function YearlyStarRoute(): ReactNode {
  const { t } = useTranslation(["household", "lookups"]);
  return (
    <YearCheckScreen
      title={t("lookups:rows.yearlyStar.title")}
      personTitle={t("person.label")}
      color="yearlyStar"
      ResultComponent={YearlyStarResult}
    />
  );
}
