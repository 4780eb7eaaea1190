import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenList } from "@/components/ui/List";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Spinner } from "@/components/ui/Spinner";
import { StorageNotice } from "@/components/ui/StorageNotice";
import { useLoadedStore } from "@/hooks/useLoadedStore";
import { type Reading, useReadingStore } from "@/stores/readingStore";

import { ReadingRow } from "./ReadingRow";

const KIND_FILTERS = ["all", "iching", "tarot"] as const;

function EmptyHistory({ suggestedKind }: { suggestedKind: Reading["kind"] }): ReactNode {
  const { t } = useTranslation("history");
  return (
    <EmptyState
      icon="time-outline"
      title={t("empty.title")}
      message={t("empty.message")}
      action={{ label: t(`empty.actions.${suggestedKind}`), onPress: () => router.dismissTo(`/${suggestedKind}`) }}
    />
  );
}

export function ReadingList(): ReactNode {
  const { t } = useTranslation("history");
  const store = useLoadedStore(useReadingStore);
  const [kindFilter, setKindFilter] = useState<(typeof KIND_FILTERS)[number]>("all");
  return (
    <ScreenList
      data={store.items.filter((reading) => kindFilter === "all" || reading.kind === kindFilter)}
      keyExtractor={(reading) => reading.id}
      getItemType={(reading) => reading.kind}
      renderItem={({ item }) => <ReadingRow reading={item} />}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <StorageNotice state={store} />
          {store.status === "loading" && <Spinner />}
          {store.items.length > 0 && (
            <SegmentedControl
              label={t("kindFilter")}
              options={KIND_FILTERS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
              value={kindFilter}
              onChange={setKindFilter}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        store.status === "ready" ? <EmptyHistory suggestedKind={kindFilter === "all" ? "iching" : kindFilter} /> : null
      }
    />
  );
}
