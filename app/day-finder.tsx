import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DayResultCard } from "@/components/dayFinder/DayResultCard";
import { SearchForm } from "@/components/dayFinder/SearchForm";
import { SearchSummary } from "@/components/dayFinder/SearchSummary";
import { useDaySearch } from "@/components/dayFinder/useDaySearch";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { ScreenList } from "@/components/ui/List";
import { ScreenFrame } from "@/components/ui/Screen";

export default function DayFinderRoute(): ReactNode {
  const { t } = useTranslation("dayFinder");
  const search = useDaySearch();
  return (
    <ScreenFrame title={t("title")}>
      <ScreenList
        data={search.days}
        keyExtractor={(day) => day.date}
        renderItem={({ item }) => <DayResultCard day={item} activity={search.criteria.activity} />}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <SearchForm search={search} />
            {search.rangeError === null && <SearchSummary search={search} />}
          </View>
        }
        ListFooterComponent={Disclaimer}
      />
    </ScreenFrame>
  );
}
