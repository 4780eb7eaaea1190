import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EventEditor } from "@/components/events/EventEditor";
import { Screen } from "@/components/ui/Screen";
import { Spinner } from "@/components/ui/Spinner";
import { StorageNotice } from "@/components/ui/StorageNotice";
import { useLoadedStore } from "@/hooks/useLoadedStore";
import { useEventStore } from "@/stores/eventStore";

export default function EventEditorRoute(): ReactNode {
  const { t } = useTranslation("events");
  const { id } = useLocalSearchParams<{ id?: string }>();
  const store = useLoadedStore(useEventStore);
  return (
    <Screen title={t(id === undefined ? "editor.createTitle" : "editor.editTitle")}>
      {store.status === "loading" && <Spinner />}
      {store.status === "failed" && <StorageNotice state={store} />}
      {store.status === "ready" && <EventEditor key={id} eventId={id} />}
    </Screen>
  );
}
