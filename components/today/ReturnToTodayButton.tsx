import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { useNarrowLayout } from "@/hooks/useNarrowLayout";

/** A header action. In a narrow layout it is an icon, so that the title stays on one line. */
export function ReturnToTodayButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation("almanac");
  const isNarrow = useNarrowLayout();
  const label = t("header.returnToToday");
  if (isNarrow) return <IconButton icon="arrow-undo-outline" color="action" label={label} onPress={onPress} />;
  return <Chip color="action" label={label} onPress={onPress} />;
}
