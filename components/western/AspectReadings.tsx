import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "@/components/ui/Section";
import type { NatalChart } from "@/lib/western/natalChart";

import { AspectCard } from "./AspectCard";
import { AspectGrid } from "./AspectGrid";
import { computeTriangularGrid } from "./aspectGridLayout";
import { getAspectKey } from "./aspectKeys";
import { AspectRows } from "./AspectRows";
import { TermSection } from "./Terms";
import { useAspectText } from "./useAspectText";

const CARD_COUNT = 5;

export function AspectReadings({ chart: { aspects } }: { chart: NatalChart }): ReactNode {
  const { t } = useTranslation("western");
  const { describeNatalAspect } = useAspectText();
  return (
    <>
      <TermSection title={t("aspects.grid")} term="aspect">
        <AspectGrid
          label={t("aspects.gridLabel")}
          layout={computeTriangularGrid(aspects)}
          describeAspect={describeNatalAspect}
        />
      </TermSection>
      <Section title={t("aspects.ranked")} color="charts">
        {aspects.slice(0, CARD_COUNT).map((aspect) => (
          <AspectCard key={getAspectKey(aspect)} aspect={aspect} description={describeNatalAspect(aspect)} />
        ))}
        <AspectRows aspects={aspects.slice(CARD_COUNT)} describeAspect={describeNatalAspect} />
      </Section>
    </>
  );
}
