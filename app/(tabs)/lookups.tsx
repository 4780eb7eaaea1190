import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AdBanner } from "@/components/ads/AdBanner";
import { LookupRow } from "@/components/lookups/LookupRow";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";

export default function LookupsRoute(): ReactNode {
  const { t } = useTranslation(["lookups", "common"]);
  return (
    <Screen
      title={t("common:tabs.lookups")}
      actions={<IconButton icon="time-outline" label={t("history")} onPress={() => router.navigate("/history")} />}
    >
      <Section title={t("sections.household")}>
        <LookupRow lookupId="dayFinder" />
        <LookupRow lookupId="house" />
        <LookupRow lookupId="couple" />
        <LookupRow lookupId="directions" />
        <LookupRow lookupId="naYin" />
        <LookupRow lookupId="yearlyStar" />
      </Section>
      <Section title={t("sections.divination")} color="charts">
        <LookupRow lookupId="iching" />
        <LookupRow lookupId="tarot" />
        <LookupRow lookupId="numerology" />
        <LookupRow lookupId="dreams" />
      </Section>
      <AdBanner placement="lookups" />
    </Screen>
  );
}
