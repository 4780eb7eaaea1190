import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ReadingList } from "@/components/history/ReadingList";
import { ScreenFrame } from "@/components/ui/Screen";

export default function HistoryRoute(): ReactNode {
  const { t } = useTranslation("history");
  return (
    <ScreenFrame title={t("title")}>
      <ReadingList />
    </ScreenFrame>
  );
}
