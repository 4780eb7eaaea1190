import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DataSourceCard } from "@/components/settings/DataSourceCard";
import { Screen } from "@/components/ui/Screen";
import { DATA_SOURCES } from "@/data/dataSources";

export default function CreditsRoute(): ReactNode {
  const { t } = useTranslation("settings");
  return (
    <Screen title={t("credits.title")}>
      {DATA_SOURCES.map((source) => (
        <DataSourceCard key={source.id} source={source} />
      ))}
    </Screen>
  );
}
