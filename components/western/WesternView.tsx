import { router, useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { getTintStyle } from "@/constants/colors";
import type { Profile } from "@/stores/profileStore";

import { NatalView } from "./NatalView";
import { SolarReturnView } from "./SolarReturnView";
import { SynastryView } from "./SynastryView";
import { TransitsView } from "./TransitsView";

const MODES = ["natal", "transits", "solarReturn", "synastry"] as const;
type Mode = (typeof MODES)[number];

const MODE_VIEWS: Record<Mode, ComponentType<{ profile: Profile }>> = {
  natal: NatalView,
  transits: TransitsView,
  solarReturn: SolarReturnView,
  synastry: SynastryView,
};

/** Has less padding than a `Chip` and grows into the free width, so all four fit on one line of a narrow screen. */
function ModeButton({ mode, isSelected }: { mode: Mode; isSelected: boolean }): ReactNode {
  const { t } = useTranslation("western");
  const color = isSelected ? "charts" : "neutral";
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => router.setParams({ mode })}
      className="min-h-11 min-w-11 grow justify-center"
    >
      <View className="rounded-full border px-1.5 py-1.5" style={getTintStyle(color)}>
        <Text variant={isSelected ? "labelStrong" : "label"} color={color} className="text-center">
          {t(`modes.${mode}`)}
        </Text>
      </View>
    </Touchable>
  );
}

/** The mode is a route parameter, so it is kept when another profile is selected and this view mounts again. */
export function WesternView({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation("western");
  const parameters = useLocalSearchParams();
  const selectedMode = MODES.find((mode) => mode === parameters.mode) ?? "natal";
  const ModeView = MODE_VIEWS[selectedMode];
  return (
    <>
      <View role="radiogroup" aria-label={t("modeLabel")} className="-my-1 flex-row flex-wrap gap-x-1">
        {MODES.map((mode) => (
          <ModeButton key={mode} mode={mode} isSelected={mode === selectedMode} />
        ))}
      </View>
      <ModeView profile={profile} />
    </>
  );
}
