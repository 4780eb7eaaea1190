import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HexagramRow } from "@/components/iching/HexagramRow";
import { NoMatchingHexagram } from "@/components/iching/NoMatchingHexagram";
import { ScreenList } from "@/components/ui/List";
import { ScreenFrame } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/TextField";
import { createHexagramSearch } from "@/lib/iching/hexagramSearch";

export default function HexagramListRoute(): ReactNode {
  const { t } = useTranslation("iching");
  const [query, setQuery] = useState("");
  const searchHexagrams = useMemo(
    () => createHexagramSearch(({ id }) => `${t(`hexagrams.${id}.name`)} ${t(`hexagrams.${id}.theme`)}`),
    [t],
  );
  return (
    <ScreenFrame title={t("browser.title")}>
      <View className="px-4 pb-3">
        <SearchField label={t("browser.search")} value={query} onChangeText={setQuery} />
      </View>
      <ScreenList
        data={searchHexagrams(query)}
        filterKey={query}
        keyExtractor={(hexagram) => hexagram.id}
        renderItem={({ item }) => <HexagramRow hexagram={item} />}
        ListEmptyComponent={<NoMatchingHexagram onShowAll={() => setQuery("")} />}
      />
    </ScreenFrame>
  );
}
