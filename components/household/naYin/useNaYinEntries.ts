import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/hooks/useFormatters";
import { getNaYinElement, NA_YIN_IDS } from "@/lib/calendar/naYin";
import { getCycleStemBranch } from "@/lib/calendar/stemBranch";
import { createNaYinEntries, type NaYinEntry } from "@/lib/household/naYinSearch";

/** Returns the 30 entries, each searchable by its name, its element and its two year names. */
export function useNaYinEntries(): NaYinEntry[] {
  const { t } = useTranslation(["household", "common", "naYin"]);
  const { formatStemBranch } = useFormatters();
  return useMemo(
    () =>
      createNaYinEntries((naYinIndex) => [
        t(`naYin:${NA_YIN_IDS[naYinIndex]}.name`),
        t("naYin.element", { element: t(`common:elements.${getNaYinElement(naYinIndex)}`) }),
        formatStemBranch(getCycleStemBranch(2 * naYinIndex)),
        formatStemBranch(getCycleStemBranch(2 * naYinIndex + 1)),
      ]),
    [t, formatStemBranch],
  );
}
