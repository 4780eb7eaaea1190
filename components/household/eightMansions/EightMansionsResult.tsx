import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { computeEightMansions } from "@/lib/household/eightMansions";
import { findDifferingLapXuanYear } from "@/lib/household/lapXuanYear";
import { TRIGRAM_IDS } from "@/lib/iching/trigrams";

import type { Person } from "../usePersonInput";
import { EightMansionsReading } from "./EightMansionsReading";

const YEAR_BOUNDARIES = ["tet", "lapXuan"] as const;
type YearBoundary = (typeof YEAR_BOUNDARIES)[number];

/** A birth between Tết and Lập Xuân has a trigram for each year boundary, and the user chooses which one to read. */
export function EightMansionsResult({ person: { birthLunarYear, gender, profile } }: { person: Person }): ReactNode {
  const { t } = useTranslation(["household", "common"]);
  const [selectedBoundary, setSelectedBoundary] = useState<YearBoundary>("tet");
  const lapXuanYear = profile && findDifferingLapXuanYear(profile);
  if (lapXuanYear === null) return <EightMansionsReading birthYear={birthLunarYear} gender={gender} />;

  const birthYears: Record<YearBoundary, number> = { tet: birthLunarYear, lapXuan: lapXuanYear };
  const options = YEAR_BOUNDARIES.map((boundary) => {
    const { trigramIndex } = computeEightMansions(birthYears[boundary], gender);
    const trigram = t(`common:trigrams.${TRIGRAM_IDS[trigramIndex]}`);
    return { value: boundary, label: t(`directions.boundary.${boundary}`, { trigram }) };
  });
  return (
    <>
      <Notice message={t("directions.boundary.notice")} />
      <SegmentedControl
        label={t("directions.boundary.label")}
        options={options}
        value={selectedBoundary}
        onChange={setSelectedBoundary}
      />
      <EightMansionsReading birthYear={birthYears[selectedBoundary]} gender={gender} />
    </>
  );
}
