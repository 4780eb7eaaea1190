import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NumerologyForm } from "@/components/numerology/NumerologyForm";
import { NumerologyReading } from "@/components/numerology/NumerologyReading";
import { useNumerologyForm } from "@/components/numerology/useNumerologyForm";
import { Screen } from "@/components/ui/Screen";

export default function NumerologyRoute(): ReactNode {
  const { t } = useTranslation("numerology");
  const form = useNumerologyForm();
  return (
    <Screen title={t("title")}>
      <NumerologyForm form={form} />
      <NumerologyReading fullName={form.fullName} birthDate={form.birthDate} />
    </Screen>
  );
}
