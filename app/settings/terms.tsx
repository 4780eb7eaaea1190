import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ReadingCard } from "@/components/ui/ReadingCard";
import { Screen } from "@/components/ui/Screen";
import { GRACE_PERIOD_DAYS } from "@/lib/premium/entitlement";
import { FREE_PROFILE_LIMIT } from "@/lib/premium/profileLimit";
import { PLATFORM_STORE } from "@/services/platformStore";

const TOPIC_IDS = ["use", "payment", "renewal", "lifetime", "refunds", "restore", "expiry"] as const;
const TEXT_VARIABLES = { store: PLATFORM_STORE.name, graceDays: GRACE_PERIOD_DAYS, limit: FREE_PROFILE_LIMIT };

export default function TermsRoute(): ReactNode {
  const { t } = useTranslation("premium");
  return (
    <Screen title={t("terms.title")}>
      {TOPIC_IDS.map((id) => (
        <ReadingCard
          key={id}
          title={t(`terms.topics.${id}.title`)}
          body={t(`terms.topics.${id}.body`, TEXT_VARIABLES)}
        />
      ))}
    </Screen>
  );
}
