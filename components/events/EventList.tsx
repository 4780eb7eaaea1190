import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenList } from "@/components/ui/List";
import { Spinner } from "@/components/ui/Spinner";
import { StorageNotice } from "@/components/ui/StorageNotice";
import { useCurrentDate } from "@/hooks/useCurrentTime";
import { useLoadedStore } from "@/hooks/useLoadedStore";
import { hasReminder } from "@/lib/events/lunarEvent";
import { listNextOccurrences } from "@/lib/events/upcomingOccasions";
import { useEventStore } from "@/stores/eventStore";

import { AddEventButton } from "./AddEventButton";
import { EventRow } from "./EventRow";
import { openEventEditor } from "./openEventEditor";
import { ReminderErrorNotice } from "./ReminderErrorNotice";

export function EventList(): ReactNode {
  const { t } = useTranslation("events");
  const currentDate = useCurrentDate();
  const store = useLoadedStore(useEventStore);
  return (
    <ScreenList
      data={listNextOccurrences(store.items, currentDate)}
      keyExtractor={({ event }) => event.id}
      renderItem={({ item }) => <EventRow {...item} currentDate={currentDate} />}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {store.status === "loading" ? <Spinner /> : <StorageNotice state={store} />}
          {store.items.some(hasReminder) && <ReminderErrorNotice />}
          {store.items.length > 0 && <AddEventButton date={currentDate} />}
        </View>
      }
      ListEmptyComponent={
        store.status === "ready" ? (
          <EmptyState
            icon="flower-outline"
            title={t("empty.title")}
            message={t("empty.message")}
            action={{ label: t("add"), onPress: () => openEventEditor({ date: currentDate }) }}
          />
        ) : null
      }
    />
  );
}
