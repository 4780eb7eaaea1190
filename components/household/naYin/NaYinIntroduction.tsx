import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { ELEMENTS } from "@/lib/calendar/elements";

import { ElementCycle } from "../diagram/ElementCycle";

export function NaYinIntroduction(): ReactNode {
  const { t } = useTranslation("household");
  return (
    <Card className="mb-2 gap-2">
      <Text color="secondary">{t("naYin.introduction")}</Text>
      <ElementCycle highlightedElements={ELEMENTS} />
    </Card>
  );
}
