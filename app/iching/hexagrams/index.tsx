import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HexagramRow } from "@/components/iching/HexagramRow";
import { NoMatchingHexagram } from "@/components/iching/NoMatchingHexagram";
import { ListSeparator } from "@/components/ui/ListRow";
import { ScreenFrame } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/TextField";
import { useContentPadding } from "@/hooks/useContentPadding";
import { searchHexagrams } from "@/lib/iching/hexagramSearch";

export default function HexagramListRoute(): ReactNode {
  const { t } = useTranslation("iching");
  const contentPadding = useContentPadding();
  const [query, setQuery] = useState("");
  const hexagrams = searchHexagrams(query, ({ id }) => `${t(`hexagrams.${id}.name`)} ${t(`hexagrams.${id}.theme`)}`);
  return (
    <ScreenFrame title={t("browser.title")}>
      <FlashList
        data={hexagrams}
        keyExtractor={(hexagram) => hexagram.id}
        renderItem={({ item }) => <HexagramRow hexagram={item} />}
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={
          <View className="pb-3">
            <SearchField label={t("browser.search")} value={query} onChangeText={setQuery} />
          </View>
        }
        ListEmptyComponent={<NoMatchingHexagram onShowAll={() => setQuery("")} />}
        contentContainerStyle={contentPadding}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </ScreenFrame>
  );
}
