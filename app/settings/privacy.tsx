import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/Icon";
import { ReadingCard } from "@/components/ui/ReadingCard";
import { Screen } from "@/components/ui/Screen";
import { PLATFORM_STORE } from "@/services/platformStore";

const TOPICS = [
  { id: "device", icon: "phone-portrait-outline" },
  { id: "tracking", icon: "eye-off-outline" },
  { id: "backup", icon: "cloud-offline-outline" },
  { id: "purchases", icon: "card-outline" },
  { id: "reminders", icon: "notifications-outline" },
  { id: "deletion", icon: "trash-outline" },
] as const;

export default function PrivacyRoute(): ReactNode {
  const { t } = useTranslation("settings");
  return (
    <Screen title={t("privacy.title")}>
      {TOPICS.map(({ id, icon }) => (
        <ReadingCard
          key={id}
          leading={<Icon name={icon} color="profiles" />}
          title={t(`privacy.topics.${id}.title`)}
          body={t(`privacy.topics.${id}.body`, { store: PLATFORM_STORE.name })}
        />
      ))}
    </Screen>
  );
}
