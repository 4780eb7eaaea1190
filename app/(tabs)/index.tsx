import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AlmanacScreen } from "@/components/today/AlmanacScreen";
import { IconButton } from "@/components/ui/IconButton";

export default function TodayRoute(): ReactNode {
  const { t } = useTranslation("almanac");
  return (
    <AlmanacScreen
      renderActions={(date) => (
        <>
          <IconButton
            icon="search-outline"
            label={t("header.dayFinder")}
            onPress={() => router.navigate("/day-finder")}
          />
          <IconButton
            icon="calendar-outline"
            label={t("header.calendar")}
            onPress={() => router.navigate({ pathname: "/calendar", params: { date } })}
          />
        </>
      )}
    />
  );
}
