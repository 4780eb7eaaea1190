import { useTranslation } from "react-i18next";

import { useFormatters } from "@/hooks/useFormatters";

import { createOccasionText, type OccasionText } from "./occasionText";

export function useOccasionText(): OccasionText {
  const { t } = useTranslation(["events", "almanac"]);
  return createOccasionText(t, useFormatters());
}
