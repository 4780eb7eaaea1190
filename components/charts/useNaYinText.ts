import { useTranslation } from "react-i18next";

import type { Element } from "@/lib/calendar/elements";
import { getNaYinElement, getNaYinIndex, NA_YIN_IDS } from "@/lib/calendar/naYin";
import type { StemBranch } from "@/lib/calendar/stemBranch";

export function useNaYinText(stemBranch: StemBranch): { name: string; meaning: string; element: Element } {
  const { t } = useTranslation("naYin");
  const naYinIndex = getNaYinIndex(stemBranch);
  const naYinId = NA_YIN_IDS[naYinIndex];
  return { name: t(`${naYinId}.name`), meaning: t(`${naYinId}.meaning`), element: getNaYinElement(naYinIndex) };
}
