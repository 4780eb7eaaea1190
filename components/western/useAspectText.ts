import { useTranslation } from "react-i18next";

import { formatArc } from "@/lib/western/arcFormat";
import type { Aspect } from "@/lib/western/aspects";
import { isClassicalAspect } from "@/lib/western/synastry";
import type { Transit } from "@/lib/western/transits";
import type { Explanation } from "@/providers/ExplanationContext";

import { getReadingKey } from "./aspectKeys";
import { joinDetails } from "./textJoining";

export type DescribeAspect<ChartAspect> = (aspect: ChartAspect) => Explanation;

interface AspectText {
  describeNatalAspect: DescribeAspect<Aspect>;
  describeSolarReturnAspect: DescribeAspect<Aspect>;
  describeTransit: DescribeAspect<Transit>;
  describeSynastryAspect: (aspect: Aspect, firstName: string, secondName: string) => Explanation;
}

/** The title, details and reading of an aspect in each kind of chart. */
export function useAspectText(): AspectText {
  const { t } = useTranslation(["western", "westernReadings"]);

  function formatTitle({ firstPlanet, type, secondPlanet }: Aspect): string {
    return t(`aspects.titles.${type}`, { first: t(`planets.${firstPlanet}`), second: t(`planets.${secondPlanet}`) });
  }

  function formatOrb({ orbDegrees, uncertain }: Aspect): string {
    return uncertain ? t("terms.uncertain") : t("aspects.orb", { arc: formatArc(orbDegrees) });
  }

  return {
    describeNatalAspect: (aspect) => ({
      title: formatTitle(aspect),
      subtitle: formatOrb(aspect),
      body: t(`westernReadings:aspects.${getReadingKey(aspect)}`),
    }),
    describeSolarReturnAspect: (aspect) => ({
      title: formatTitle(aspect),
      subtitle: formatOrb(aspect),
      body: t(`westernReadings:concepts.${aspect.type}`),
    }),
    describeTransit: (transit) => ({
      title: t(`aspects.titles.${transit.type}`, {
        first: t(`planets.${transit.firstPlanet}`),
        second: t("transits.natalPlanet", { planet: t(`planets.${transit.secondPlanet}`) }),
      }),
      subtitle: joinDetails([!transit.uncertain && t(`terms.${transit.phase}`), formatOrb(transit)]),
      body: t("transits.reading", {
        influence: t(`westernReadings:transits.${transit.firstPlanet}.${transit.aspectClass}`),
        theme: t(`westernReadings:transitThemes.${transit.secondPlanet}`),
      }),
    }),
    describeSynastryAspect: (aspect, firstName, secondName) => ({
      title: formatTitle(aspect),
      subtitle: [
        t("synastry.planetOwner", { planet: t(`planets.${aspect.firstPlanet}`), name: firstName }),
        t("synastry.planetOwner", { planet: t(`planets.${aspect.secondPlanet}`), name: secondName }),
        formatOrb(aspect),
      ].join("\n"),
      body: isClassicalAspect(aspect)
        ? t(`westernReadings:synastry.${getReadingKey(aspect)}`)
        : t(`synastry.generational.${aspect.aspectClass}`),
    }),
  };
}
