import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DayResultCard } from "@/components/dayFinder/DayResultCard";
import { SearchForm } from "@/components/dayFinder/SearchForm";
import { SearchSummary } from "@/components/dayFinder/SearchSummary";
import { useDaySearch } from "@/components/dayFinder/useDaySearch";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { ListSeparator } from "@/components/ui/ListRow";
import { ScreenFrame } from "@/components/ui/Screen";
import { useContentPadding } from "@/hooks/useContentPadding";

export default function DayFinderRoute(): ReactNode {
  const { t } = useTranslation("dayFinder");
  const contentPadding = useContentPadding();
  const search = useDaySearch();
  return (
    <ScreenFrame title={t("title")}>
      <FlashList
        data={search.days}
        keyExtractor={(day) => day.date}
        renderItem={({ item }) => <DayResultCard day={item} activity={search.criteria.activity} />}
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <SearchForm search={search} />
            {search.rangeError === null && <SearchSummary search={search} />}
          </View>
        }
        ListFooterComponent={Disclaimer}
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </ScreenFrame>
  );
}
