import type { TFunction } from "i18next";

import type { Rating } from "@/lib/almanac/rating";
import { NA_YIN_IDS } from "@/lib/calendar/naYin";
import { BRANCH_IDS, STEM_IDS } from "@/lib/calendar/stemBranch";
import type { Compatibility, PartnerSigns } from "@/lib/household/compatibility";
import { TRIGRAM_IDS } from "@/lib/iching/trigrams";

import type { Finding } from "../finding";

type Translate = TFunction<["household", "common", "naYin"]>;

const NEUTRAL_BRANCHES = [{ relation: "none", rating: "neutral" }] as const;

function describeRating(t: Translate, rating: Rating): Pick<Finding, "rating" | "verdict"> {
  return { rating, verdict: t(`ratings.${rating}`) };
}

function formatPartners(t: Translate, couple: Compatibility, formatSign: (signs: PartnerSigns) => string): string {
  return t("formats.pair", { first: formatSign(couple.first), second: formatSign(couple.second) });
}

export function describeBranches(t: Translate, couple: Compatibility): Finding[] {
  const comparisons = couple.branches.length > 0 ? couple.branches : NEUTRAL_BRANCHES;
  return comparisons.map(({ relation, rating }) => ({
    title: t(`couple.branches.${relation}.name`),
    subtitle: formatPartners(t, couple, ({ branch }) => t(`zodiacSigns.${BRANCH_IDS[branch]}`)),
    body: t(`couple.branches.${relation}.meaning`),
    ...describeRating(t, rating),
  }));
}

export function describeStems(t: Translate, couple: Compatibility): Finding {
  const { relation, rating, combinedElement } = couple.stems;
  const pair = formatPartners(t, couple, ({ stem }) => t(`common:stems.${STEM_IDS[stem]}`));
  const element = combinedElement && t(`common:elements.${combinedElement}`);
  return {
    title: t(`couple.stems.${relation}.name`),
    subtitle: element ? t("couple.combinedStems", { pair, element }) : pair,
    body: t(`couple.stems.${relation}.meaning`),
    ...describeRating(t, rating),
  };
}

export function describeElements(t: Translate, couple: Compatibility): Finding {
  const { relation, rating } = couple.elements;
  const isSecondActing = relation === "generatedBy" || relation === "controlledBy";
  const [source, target] = isSecondActing ? [couple.second, couple.first] : [couple.first, couple.second];
  const names = { source: t(`common:elements.${source.element}`), target: t(`common:elements.${target.element}`) };
  return {
    title: t(`couple.elements.${rating}.name`, names),
    subtitle: formatPartners(t, couple, ({ naYinIndex }) => t(`naYin:${NA_YIN_IDS[naYinIndex]}.name`)),
    body: t(`couple.elements.${rating}.meaning`, names),
    ...describeRating(t, rating),
  };
}

export function describeTrigrams(t: Translate, couple: Compatibility): Finding {
  const { mansion, rating } = couple.trigrams;
  return {
    title: t(`mansions.${mansion}.name`),
    subtitle: formatPartners(t, couple, ({ trigramIndex }) => t(`common:trigrams.${TRIGRAM_IDS[trigramIndex]}`)),
    body: t(`couple.trigrams.${mansion}`),
    ...describeRating(t, rating),
  };
}
