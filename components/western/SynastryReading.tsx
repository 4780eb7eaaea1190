import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MissingTimeNotice } from "@/components/charts/MissingTimeNotice";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useChart } from "@/hooks/useChart";
import type { Aspect } from "@/lib/western/aspects";
import { computeNatalChart } from "@/lib/western/natalChart";
import { computeSynastry } from "@/lib/western/synastry";
import type { Profile } from "@/stores/profileStore";

import { AspectCard } from "./AspectCard";
import { AspectGrid } from "./AspectGrid";
import { computeCrossGrid } from "./aspectGridLayout";
import { getAspectKey } from "./aspectKeys";
import { AspectRows } from "./AspectRows";
import { ChartWheel } from "./ChartWheel";
import { HouseNotice } from "./HouseNotice";
import { PlacementTable } from "./PlacementTable";
import { ChartFooter, TermSection } from "./Terms";
import { type DescribeAspect, useAspectText } from "./useAspectText";
import { usePlacementText } from "./usePlacementText";

/** `profile` has the inner ring, the houses and the table's rows; `partner` has the outer ring and the columns. */
export function SynastryReading({ profile, partner }: { profile: Profile; partner: Profile }): ReactNode {
  const { t } = useTranslation("western");
  const chart = useChart("natal", profile, computeNatalChart);
  const partnerChart = useChart("natal", partner, computeNatalChart);
  const { describeSynastryAspect } = useAspectText();
  const { describePlacement } = usePlacementText();

  const { aspects, strongestContacts, overlaidPlacements } = computeSynastry(partnerChart, chart);
  const otherAspects = aspects.filter((aspect) => !strongestContacts.includes(aspect));
  const describeAspect: DescribeAspect<Aspect> = (aspect) => describeSynastryAspect(aspect, partner.name, profile.name);

  return (
    <>
      <ChartWheel
        chart={chart}
        biwheel={{ outerPlacements: overlaidPlacements, ringNames: { inner: profile.name, outer: partner.name } }}
        aspects={aspects}
        describeAspect={describeAspect}
        describePlacement={describePlacement}
      />
      <HouseNotice
        houses={chart.houses}
        profileId={profile.id}
        missingTimeMessage={t("synastry.missingTime", { name: profile.name })}
      />
      {partnerChart.houses === null && (
        <MissingTimeNotice profileId={partner.id} message={t("synastry.missingTime", { name: partner.name })} />
      )}
      <TermSection title={t("synastry.table")} term="aspect">
        <Text variant="label" color="tertiary">
          {t("synastry.tableAxes", { rowName: profile.name, columnName: partner.name })}
        </Text>
        <AspectGrid
          label={t("synastry.tableLabel")}
          layout={computeCrossGrid(aspects)}
          describeAspect={describeAspect}
        />
      </TermSection>
      <TermSection title={t("synastry.strongest")} term="synastry">
        {strongestContacts.length === 0 && <Notice message={t("synastry.noContacts")} />}
        {strongestContacts.map((contact) => (
          <AspectCard key={getAspectKey(contact)} aspect={contact} description={describeAspect(contact)} />
        ))}
      </TermSection>
      <Section title={t("synastry.others")} color="charts">
        <AspectRows aspects={otherAspects} describeAspect={describeAspect} />
      </Section>
      <PlacementTable
        title={t("synastry.positions", { name: partner.name })}
        caption={chart.houses ? t("overlayNote", { name: profile.name }) : undefined}
        placements={overlaidPlacements}
        describePlacement={describePlacement}
      />
      <ChartFooter houses={chart.houses} modeTerms={["synastry"]} />
    </>
  );
}
