import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useInstantText } from "@/components/charts/useInstantText";
import { createNumberOptions } from "@/components/ui/choice";
import { ListRow } from "@/components/ui/ListRow";
import { SelectField } from "@/components/ui/SelectField";
import { useCurrentDate } from "@/hooks/useCurrentTime";
import { useFormatters } from "@/hooks/useFormatters";
import { MAX_YEAR, parseSolarDate } from "@/lib/calendar/solarDate";
import { clampNumber } from "@/lib/math/clamp";
import { computeSolarReturnChart, type SolarReturnChart } from "@/lib/western/solarReturnChart";
import type { Profile } from "@/stores/profileStore";

import { AspectRows } from "./AspectRows";
import { ChartWheel } from "./ChartWheel";
import { GlyphBadge } from "./Glyph";
import { HouseNotice } from "./HouseNotice";
import { HouseCard } from "./HouseReadings";
import { PlacementTable } from "./PlacementTable";
import { RisingSignCard } from "./RisingSignCard";
import { ChartFooter, TermSection } from "./Terms";
import { useAspectText } from "./useAspectText";
import { usePlacementText } from "./usePlacementText";

function ReturnInstant({ chart }: { chart: SolarReturnChart }): ReactNode {
  const { t } = useTranslation("western");
  const { formatDate } = useFormatters();
  const instantText = useInstantText(chart.utcMillis, chart.offsetMinutes);
  return (
    <ListRow
      leading={<GlyphBadge glyphId="sun" color="sun" />}
      title={
        chart.localTime === null ? t("solarReturn.approximateDate", { date: formatDate(chart.localDate) }) : instantText
      }
      subtitle={t("solarReturn.instant")}
    />
  );
}

function YearThemes({ chart: { houses, placements } }: { chart: SolarReturnChart }): ReactNode {
  const { t } = useTranslation(["western", "westernReadings"]);
  const sunHouse = placements.sun.house;
  if (houses === null || sunHouse === null) return null;

  return (
    <TermSection title={t("solarReturn.themes")} term="solarReturn">
      <RisingSignCard ascendant={houses.ascendant} readingTable="solarReturn.ascendants" />
      <HouseCard planet="sun" house={sunHouse} body={t(`westernReadings:solarReturn.sunHouses.house${sunHouse}`)} />
    </TermSection>
  );
}

export function SolarReturnView({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation("western");
  const { describeSolarReturnAspect } = useAspectText();
  const { describePlacement } = usePlacementText();
  const birthYear = parseSolarDate(profile.birthDate).year;
  const currentYear = parseSolarDate(useCurrentDate()).year;
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  const year = chosenYear ?? clampNumber(currentYear, birthYear, MAX_YEAR);
  const chart = computeSolarReturnChart(profile, year);

  return (
    <>
      <SelectField
        label={t("solarReturn.year")}
        options={createNumberOptions(birthYear, MAX_YEAR)}
        value={year}
        onChange={setChosenYear}
      />
      <ChartWheel
        chart={chart}
        aspects={chart.aspects}
        describeAspect={describeSolarReturnAspect}
        describePlacement={describePlacement}
      />
      <ReturnInstant chart={chart} />
      <HouseNotice houses={chart.houses} profileId={profile.id} missingTimeMessage={t("solarReturn.missingTime")} />
      <YearThemes chart={chart} />
      <PlacementTable
        title={t("positions")}
        placements={chart.placements}
        houses={chart.houses}
        describePlacement={describePlacement}
      />
      <TermSection title={t("aspects.ranked")} term="aspect">
        <AspectRows aspects={chart.aspects} describeAspect={describeSolarReturnAspect} />
      </TermSection>
      <ChartFooter houses={chart.houses} modeTerms={["solarReturn"]} />
    </>
  );
}
