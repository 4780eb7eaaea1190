import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MissingTimeNotice } from "@/components/charts/MissingTimeNotice";
import { Notice } from "@/components/ui/Notice";
import type { Houses } from "@/lib/western/houses";

interface HouseNoticeProps {
  houses: Houses | null;
  profileId: string;
  missingTimeMessage: string;
}

/** Says why a wheel has no houses, or why they are not Placidus houses. */
export function HouseNotice({ houses, profileId, missingTimeMessage }: HouseNoticeProps): ReactNode {
  const { t } = useTranslation("western");
  if (!houses) return <MissingTimeNotice profileId={profileId} message={missingTimeMessage} />;
  return houses.system === "porphyry" && <Notice message={t("porphyryNote")} />;
}
