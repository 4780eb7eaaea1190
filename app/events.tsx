import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EventList } from "@/components/events/EventList";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenFrame } from "@/components/ui/Screen";

export default function EventsRoute(): ReactNode {
  const { t } = useTranslation("events");
  return (
    <ScreenFrame
      title={t("title")}
      actions={
        <IconButton
          icon="notifications-outline"
          label={t("reminders.title")}
          onPress={() => router.navigate("/settings/reminders")}
        />
      }
    >
      <EventList />
    </ScreenFrame>
  );
}
