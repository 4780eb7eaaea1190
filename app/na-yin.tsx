import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NaYinCard } from "@/components/household/naYin/NaYinCard";
import { NaYinIntroduction } from "@/components/household/naYin/NaYinIntroduction";
import { useNaYinSearch } from "@/components/household/naYin/useNaYinSearch";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenList } from "@/components/ui/List";
import { ScreenFrame } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/TextField";

export default function NaYinRoute(): ReactNode {
  const { t } = useTranslation(["household", "lookups"]);
  const [query, setQuery] = useState("");
  const searchEntries = useNaYinSearch();
  const entries = searchEntries(query);
  return (
    <ScreenFrame title={t("lookups:rows.naYin.title")}>
      <View className="px-4 pb-3">
        <SearchField label={t("naYin.search")} value={query} onChangeText={setQuery} />
      </View>
      <ScreenList
        data={entries}
        filterKey={query}
        keyExtractor={({ naYinIndex }) => String(naYinIndex)}
        renderItem={({ item }) => <NaYinCard entry={item} />}
        ListHeaderComponent={query === "" ? NaYinIntroduction : null}
        ListFooterComponent={entries.length > 0 ? Disclaimer : null}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            color="naYin"
            title={t("naYin.emptyTitle")}
            message={t("naYin.emptyMessage")}
            action={{ label: t("naYin.showAll"), onPress: () => setQuery("") }}
          />
        }
      />
    </ScreenFrame>
  );
}
