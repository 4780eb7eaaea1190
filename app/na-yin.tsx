import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ElementCycle } from "@/components/household/diagram/ElementCycle";
import { NaYinCard } from "@/components/household/naYin/NaYinCard";
import { useNaYinEntries } from "@/components/household/naYin/useNaYinEntries";
import { Card } from "@/components/ui/Card";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListSeparator } from "@/components/ui/ListRow";
import { ScreenFrame } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { SearchField } from "@/components/ui/TextField";
import { useContentPadding } from "@/hooks/useContentPadding";
import { ELEMENTS } from "@/lib/calendar/elements";
import { searchNaYin } from "@/lib/household/naYinSearch";

function NaYinIntroduction(): ReactNode {
  const { t } = useTranslation("household");
  return (
    <Card className="mb-2 gap-2">
      <Text color="secondary">{t("naYin.introduction")}</Text>
      <ElementCycle highlightedElements={ELEMENTS} />
    </Card>
  );
}

export default function NaYinRoute(): ReactNode {
  const { t } = useTranslation(["household", "lookups"]);
  const contentPadding = useContentPadding();
  const [query, setQuery] = useState("");
  const matches = searchNaYin(useNaYinEntries(), query);
  // Each result set mounts its own list, which starts at the top. A mounted FlashList whose data shrinks can throw
  // on a late layout event (https://github.com/Shopify/flash-list/issues/2291).
  const listKey = matches.map(({ naYinIndex }) => naYinIndex).join();

  return (
    <ScreenFrame title={t("lookups:rows.naYin.title")}>
      <View className="px-4 pb-3">
        <SearchField label={t("naYin.search")} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        key={listKey}
        data={matches}
        keyExtractor={({ naYinIndex }) => String(naYinIndex)}
        renderItem={({ item }) => <NaYinCard entry={item} />}
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={query === "" ? NaYinIntroduction : null}
        ListFooterComponent={matches.length > 0 ? Disclaimer : null}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            color="naYin"
            title={t("naYin.emptyTitle")}
            message={t("naYin.emptyMessage")}
            action={{ label: t("naYin.showAll"), onPress: () => setQuery("") }}
          />
        }
        contentContainerStyle={contentPadding}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </ScreenFrame>
  );
}
