import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { HubRow } from "@/components/ui/HubRow";
import { Icon, type IconName } from "@/components/ui/Icon";
import { LOOKUP_GRADIENTS } from "@/constants/colors";

type LookupId = keyof typeof LOOKUP_GRADIENTS;

const LOOKUPS: Record<LookupId, { pathname: string; icon: IconName }> = {
  dayFinder: { pathname: "/day-finder", icon: "calendar-outline" },
  house: { pathname: "/house-building", icon: "home-outline" },
  couple: { pathname: "/compatibility", icon: "heart-outline" },
  directions: { pathname: "/eight-mansions", icon: "compass-outline" },
  naYin: { pathname: "/na-yin", icon: "leaf-outline" },
  yearlyStar: { pathname: "/yearly-star", icon: "star-outline" },
  iching: { pathname: "/iching", icon: "reorder-four-outline" },
  tarot: { pathname: "/tarot", icon: "layers-outline" },
  numerology: { pathname: "/numerology", icon: "keypad-outline" },
  dreams: { pathname: "/dreams", icon: "moon-outline" },
};

export function LookupRow({ lookupId }: { lookupId: LookupId }): ReactNode {
  const { t } = useTranslation("lookups");
  const { pathname, icon } = LOOKUPS[lookupId];
  return (
    <HubRow
      title={t(`rows.${lookupId}.title`)}
      subtitle={t(`rows.${lookupId}.subtitle`)}
      gradient={LOOKUP_GRADIENTS[lookupId]}
      emblem={<Icon name={icon} size={28} />}
      onPress={() => router.navigate(pathname)}
    />
  );
}
