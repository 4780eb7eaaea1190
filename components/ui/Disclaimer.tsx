import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "./Text";

/** The last line of every reading. */
export function Disclaimer(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="label" color="tertiary" className="py-2 text-center">
      {t("disclaimer")}
    </Text>
  );
}
