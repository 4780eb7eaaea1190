import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { listKnownPillars, type Pillar, type Pillars } from "@/lib/bazi/pillars";

import { PillarCard } from "./PillarCard";
import { PillarSheet } from "./PillarSheet";

export function PillarRow({ pillars }: { pillars: Pillars }): ReactNode {
  const { t } = useTranslation("bazi");
  const [openPillar, setOpenPillar] = useState<Pillar | null>(null);
  const dayMaster = pillars.day.stem;
  return (
    <View className="gap-2">
      <View className="flex-row gap-1">
        {listKnownPillars(pillars).map((pillar) => (
          <PillarCard key={pillar.id} pillar={pillar} dayMaster={dayMaster} onPress={() => setOpenPillar(pillar)} />
        ))}
      </View>
      <Text variant="label" color="tertiary" className="text-center">
        {t("pillarHint")}
      </Text>
      {openPillar && <PillarSheet pillar={openPillar} dayMaster={dayMaster} onClose={() => setOpenPillar(null)} />}
    </View>
  );
}
