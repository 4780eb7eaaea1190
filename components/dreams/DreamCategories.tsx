import { memo, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { DREAM_CATEGORIES, getDreamEntries } from "@/lib/dreams/dreamEntries";

import { DreamList } from "./DreamList";

const FILTERS = ["all", ...DREAM_CATEGORIES] as const;

/** The whole dictionary under category headings, with a row of chips that narrows it to one category. */
export const DreamCategories = memo(function DreamCategories(): ReactNode {
  const { t } = useTranslation("dreams");
  const [selectedFilter, setSelectedFilter] = useState<(typeof FILTERS)[number]>("all");
  const categories = selectedFilter === "all" ? DREAM_CATEGORIES : [selectedFilter];
  const sections = categories.map((category) => ({
    title: t(`categories.${category}`),
    entries: getDreamEntries().filter((entry) => entry.category === category),
  }));
  return (
    <>
      <View className="pb-2">
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          <View role="radiogroup" aria-label={t("categoryLabel")} className="flex-row gap-2 px-4 py-1">
            {FILTERS.map((filter) => (
              <Chip
                key={filter}
                label={t(`categories.${filter}`)}
                color={filter === selectedFilter ? "dreams" : "neutral"}
                icon={filter === selectedFilter ? "checkmark" : undefined}
                selected={filter === selectedFilter}
                onPress={() => setSelectedFilter(filter)}
              />
            ))}
          </View>
        </ScrollView>
      </View>
      <DreamList filterKey={selectedFilter} sections={sections} />
    </>
  );
});
