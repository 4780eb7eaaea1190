import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { List } from "@/components/ui/List";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { SearchField } from "@/components/ui/TextField";
import type { City } from "@/lib/cities/cities";
import { searchCities } from "@/lib/cities/citySearch";
import { useLanguage } from "@/providers/LanguageProvider";

import { useCityAreaFormatter } from "./useCityAreaFormatter";

/** Enough for every city of a Vietnamese province. Beyond this, typing is faster than scrolling. */
const MAX_ROW_COUNT = 30;

interface CitySheetProps {
  onSelect: (city: City) => void;
  onClose: () => void;
}

export function CitySheet({ onSelect, onClose }: CitySheetProps): ReactNode {
  const { t } = useTranslation("profiles");
  const language = useLanguage();
  const formatCityArea = useCityAreaFormatter();
  const [query, setQuery] = useState("");
  const cities = useMemo(() => searchCities(query), [query]);
  return (
    <BottomSheet fullHeight title={t("birthplace.label")} subtitle={t("birthplace.hint")} onClose={onClose}>
      <SearchField autoFocus label={t("birthplace.search")} value={query} onChangeText={setQuery} />
      <List
        filterKey={query}
        data={cities.slice(0, MAX_ROW_COUNT)}
        keyExtractor={(city) => city.id}
        renderItem={({ item }) => (
          <ListRow
            title={item.names[language]}
            subtitle={formatCityArea(item)}
            leading={<Icon name="location-outline" color="profiles" />}
            onPress={() => onSelect(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="location-outline"
            color="profiles"
            title={t("birthplace.emptyTitle")}
            message={t("birthplace.emptyMessage")}
          />
        }
        ListFooterComponent={
          cities.length > MAX_ROW_COUNT ? (
            <Text variant="label" color="tertiary" className="pt-3 text-center">
              {t("birthplace.moreResults", { cityCount: cities.length - MAX_ROW_COUNT })}
            </Text>
          ) : null
        }
      />
    </BottomSheet>
  );
}
