import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/Screen";

export default function LookupsRoute(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t("tabs.lookups")} />;
}
