import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowText, type RowTextProps } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { formatArc } from "@/lib/western/arcFormat";
import { getDegreesInSign, getSign } from "@/lib/western/signs";

import { Glyph } from "./Glyph";
import { getSignColor } from "./glyphs";

/** A card of `PositionRow`s. The negative margin hides the separator above the first row. */
export function PositionTable({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="overflow-hidden rounded-card border border-hairline bg-card">
      <View className="-mt-px">{children}</View>
    </View>
  );
}

interface PositionRowProps extends RowTextProps {
  symbol?: ReactNode;
  longitude: number;
  onPress: () => void;
}

/** A planet, angle or cusp with its sign and degree. */
export function PositionRow({ symbol, title, subtitle, longitude, onPress }: PositionRowProps): ReactNode {
  const { t } = useTranslation("western");
  const sign = getSign(longitude);
  return (
    <Touchable onPress={onPress} className="min-h-14 flex-row items-center gap-3 border-t border-hairline px-3 py-1.5">
      {symbol && <View className="min-w-7 items-center">{symbol}</View>}
      <RowText title={title} subtitle={subtitle} />
      <View className="max-w-[45%]">
        <Text className="text-right">{t(`signs.${sign}`)}</Text>
        <Text variant="label" color="tertiary" className="text-right">
          {formatArc(getDegreesInSign(longitude))}
        </Text>
      </View>
      <Glyph glyphId={sign} color={getSignColor(sign)} size={16} />
    </Touchable>
  );
}
