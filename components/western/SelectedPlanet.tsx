import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import type { PlanetId } from "@/lib/astronomy/planets";
import type { Aspect } from "@/lib/western/aspects";
import type { Explanation } from "@/providers/ExplanationContext";

import { type AspectListProps, AspectRows } from "./AspectRows";
import { GlyphBadge } from "./Glyph";

interface SelectedPlanetProps<ChartAspect> extends AspectListProps<ChartAspect> {
  planet: PlanetId;
  /** In a biwheel, the chart that the planet belongs to. */
  ringName?: string;
  description: Explanation;
  onClose: () => void;
}

/** A card and not a sheet, so that the highlighted aspects stay visible and another planet can be tapped. */
export function SelectedPlanet<ChartAspect extends Aspect>(props: SelectedPlanetProps<ChartAspect>): ReactNode {
  const { planet, ringName, description, aspects, describeAspect, onClose } = props;
  const { t } = useTranslation(["western", "common"]);
  return (
    <Card testID="selected-planet" tint="charts" className="gap-2">
      <View className="-mr-2 flex-row items-center gap-3">
        <GlyphBadge glyphId={planet} color={planet} />
        <View className="flex-1">
          {ringName !== undefined && (
            <Text variant="labelStrong" color="charts">
              {ringName}
            </Text>
          )}
          <Text role="heading" variant="subheading">
            {description.title}
          </Text>
          <Text variant="label" color="secondary">
            {description.subtitle}
          </Text>
        </View>
        <IconButton icon="close" color="secondary" label={t("common:actions.close")} onPress={onClose} />
      </View>
      <Text color="secondary">{description.body}</Text>
      {aspects.length === 0 && <Text color="tertiary">{t("aspects.noneForPlanet")}</Text>}
      <View className="-mx-2 -mb-2 gap-2">
        <AspectRows aspects={aspects} describeAspect={describeAspect} />
      </View>
    </Card>
  );
}
