import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";

export function OrientationChip({ reversed }: { reversed: boolean }): ReactNode {
  const { t } = useTranslation("tarot");
  return reversed ? (
    <Chip label={t("orientations.reversed")} color="lunar" icon="arrow-down" />
  ) : (
    <Chip label={t("orientations.upright")} color="tarot" icon="arrow-up" />
  );
}
