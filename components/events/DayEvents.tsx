import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { useLoadedStore } from "@/hooks/useLoadedStore";
import { listEventOccasions } from "@/lib/events/occasions";
import { useEventStore } from "@/stores/eventStore";

import { EVENT_ICONS } from "./eventIcons";
import { openEventEditor } from "./openEventEditor";

/** One row for each of the user's events that falls on `date`. */
export function DayEvents({ date }: { date: string }): ReactNode {
  const { t } = useTranslation("events");
  const events = useLoadedStore(useEventStore).items;
  return listEventOccasions(events, { startDate: date, endDate: date }).map(({ id, event }) => (
    <ListRow
      key={id}
      leading={<Icon name={EVENT_ICONS[event.kind]} color="charts" />}
      title={event.title}
      subtitle={t(`kinds.${event.kind}`)}
      onPress={() => openEventEditor({ id })}
    />
  ));
}
