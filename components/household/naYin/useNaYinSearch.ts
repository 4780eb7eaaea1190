import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/hooks/useFormatters";
import { getNaYinElement, NA_YIN_IDS } from "@/lib/calendar/naYin";
import { getCycleStemBranch } from "@/lib/calendar/stemBranch";
import { createNaYinSearch, type NaYinEntry } from "@/lib/household/naYinSearch";
import type { Search } from "@/lib/text/wordSearch";

/** Returns a search that finds an entry by its name, its element and its two year names in the current language. */
export function useNaYinSearch(): Search<NaYinEntry> {
  const { t } = useTranslation(["household", "common", "naYin"]);
  const { formatStemBranch } = useFormatters();
  return useMemo(
    () =>
      createNaYinSearch((naYinIndex) => [
        t(`naYin:${NA_YIN_IDS[naYinIndex]}.name`),
        t("naYin.element", { element: t(`common:elements.${getNaYinElement(naYinIndex)}`) }),
        formatStemBranch(getCycleStemBranch(2 * naYinIndex)),
        formatStemBranch(getCycleStemBranch(2 * naYinIndex + 1)),
      ]),
    [t, formatStemBranch],
  );
}
