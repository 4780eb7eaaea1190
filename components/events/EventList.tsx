import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenList } from "@/components/ui/List";
import { Spinner } from "@/components/ui/Spinner";
import { StorageNotice } from "@/components/ui/StorageNotice";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLoadedStore } from "@/hooks/useLoadedStore";
import { hasReminder } from "@/lib/events/lunarEvent";
import { listNextEventOccasions } from "@/lib/events/upcomingOccasions";
import { useEventStore } from "@/stores/eventStore";

import { EventRow } from "./EventRow";
import { openEventEditor } from "./openEventEditor";
import { ReminderErrorNotice } from "./ReminderErrorNotice";

export function EventList(): ReactNode {
  const { t } = useTranslation("events");
  const currentDate = useCurrentTime().date;
  const store = useLoadedStore(useEventStore);
  const addAction = { label: t("add"), onPress: openEventEditor };
  return (
    <ScreenList
      data={listNextEventOccasions(store.items, currentDate)}
      keyExtractor={(occasion) => occasion.id}
      renderItem={({ item }) => <EventRow occasion={item} currentDate={currentDate} />}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {store.status === "loading" ? <Spinner /> : <StorageNotice state={store} />}
          {store.items.some(hasReminder) && <ReminderErrorNotice />}
          {store.items.length > 0 && <Button variant="tinted" {...addAction} />}
        </View>
      }
      ListEmptyComponent={
        store.status === "ready" ? (
          <EmptyState icon="flower-outline" title={t("empty.title")} message={t("empty.message")} action={addAction} />
        ) : null
      }
    />
  );
}
