import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { useDateParameter } from "@/hooks/useDateParameter";
import { createBlankEvent } from "@/lib/events/lunarEvent";
import { useServices } from "@/providers/ServicesContext";
import { useEventStore } from "@/stores/eventStore";

import { EventForm } from "./EventForm";

/** Edits the stored event `eventId`, or a new event without one. The event store must have loaded. */
export function EventEditor({ eventId }: { eventId?: string }): ReactNode {
  const { t } = useTranslation(["events", "common"]);
  const { randomSource } = useServices();
  const initialDate = useDateParameter();
  const events = useEventStore((store) => store.items);
  const isNew = eventId === undefined;
  // Captured once, so that a deleted event stays on screen while the editor closes.
  const [initialEvent] = useState(() =>
    isNew ? createBlankEvent(randomSource.createUuid(), initialDate) : events.find(({ id }) => id === eventId),
  );

  if (initialEvent) return <EventForm initialEvent={initialEvent} isNew={isNew} />;
  return (
    <EmptyState
      icon="calendar-outline"
      title={t("editor.notFound.title")}
      message={t("editor.notFound.message")}
      action={{ label: t("common:actions.close"), onPress: router.back }}
    />
  );
}
