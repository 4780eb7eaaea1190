import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ReadingCard } from "@/components/ui/ReadingCard";
import { getSign } from "@/lib/western/signs";

import { GlyphBadge } from "./Glyph";
import { getSignColor } from "./glyphs";

interface RisingSignCardProps {
  ascendant: number;
  /** The table in `westernReadings` that has a reading for each sign. */
  readingTable: "ascendants" | "solarReturn.ascendants";
}

export function RisingSignCard({ ascendant, readingTable }: RisingSignCardProps): ReactNode {
  const { t } = useTranslation(["western", "westernReadings"]);
  const sign = getSign(ascendant);
  return (
    <ReadingCard
      leading={<GlyphBadge glyphId={sign} color={getSignColor(sign)} />}
      title={t("risingSign", { sign: t(`signs.${sign}`) })}
      body={t(`westernReadings:${readingTable}.${sign}`)}
    />
  );
}
