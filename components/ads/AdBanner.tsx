import { type ReactNode, use, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { openPremium } from "@/components/premium/openPremium";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { useEntitlement } from "@/hooks/useEntitlement";
import { useServices } from "@/providers/ServicesContext";
import { TabScreenContext } from "@/providers/TabScreenContext";
import type { AdPlacement } from "@/services/adSlot";
import { useNetworkStore } from "@/stores/networkStore";

interface AdBannerProps {
  placement: AdPlacement;
}

/** Unmounted while offline, so a failed load is retried on reconnection. */
function LabelledAd({ placement }: AdBannerProps): ReactNode {
  const { t } = useTranslation("ads");
  const { AdSlot } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return null;
  return (
    <View testID="ad-banner">
      <View className="flex-row items-center justify-between gap-3 px-1">
        <Text variant="label" color="tertiary">
          {t("label")}
        </Text>
        <TextLink label={t("remove")} onPress={openPremium} />
      </View>
      <AdSlot placement={placement} onLoadError={() => setHasFailed(true)} />
    </View>
  );
}

/** A tab's banner, placed in its scrolling content. Renders nothing outside the tabs, offline or with Premium. */
export function AdBanner({ placement }: AdBannerProps): ReactNode {
  const isTabScreen = use(TabScreenContext);
  const isOnline = useNetworkStore((state) => state.isOnline);
  const { tier } = useEntitlement();
  return isTabScreen && isOnline && tier === "free" ? <LabelledAd placement={placement} /> : null;
}
