import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/hooks/useFormatters";

interface HouseholdFormatters {
  /** "2026 Bính Ngọ" */
  formatYear: (lunarYear: number) => string;
  /** "Tuổi Canh Ngọ 1990" */
  formatBirthYear: (lunarYear: number) => string;
  /** "37 tuổi mụ" */
  formatAge: (lunarAge: number) => string;
  /** "Đông: Sinh Khí" */
  formatLabeledValue: (label: string, value: string) => string;
  /** "Đông (Sinh Khí)" */
  formatAnnotatedValue: (value: string, note: string) => string;
}

export function useHouseholdFormatters(): HouseholdFormatters {
  const { t } = useTranslation("household");
  const { formatYearName } = useFormatters();
  return useMemo(
    () => ({
      formatYear: (year) => t("formats.year", { year, yearName: formatYearName(year) }),
      formatBirthYear: (year) => t("formats.birthYear", { year, yearName: formatYearName(year) }),
      formatAge: (lunarAge) => t("formats.age", { lunarAge }),
      formatLabeledValue: (label, value) => t("formats.labeledValue", { label, value }),
      formatAnnotatedValue: (value, note) => t("formats.annotatedValue", { value, note }),
    }),
    [t, formatYearName],
  );
}
