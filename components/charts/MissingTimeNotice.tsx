import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { openProfileEditor } from "@/components/profiles/openProfileEditor";
import { Notice } from "@/components/ui/Notice";

interface MissingTimeNoticeProps {
  profileId: string;
  /** What this chart cannot show without a birth time. */
  message: string;
}

export function MissingTimeNotice({ profileId, message }: MissingTimeNoticeProps): ReactNode {
  const { t } = useTranslation("charts");
  return (
    <Notice
      kind="warning"
      message={message}
      action={{ label: t("addBirthTime"), icon: "time-outline", onPress: () => openProfileEditor(profileId) }}
    />
  );
}
