import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import appConfig from "@/app.json";
import { EventLinks } from "@/components/events/EventLinks";
import { PremiumSetting } from "@/components/premium/PremiumSetting";
import { LanguageSetting } from "@/components/settings/LanguageSetting";
import { SettingsGroup, SettingsRow } from "@/components/settings/SettingsGroup";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation(["settings", "premium", "events"]);
  return (
    <Screen title={t("title")}>
      <LanguageSetting />
      <Section title={t("events:settingsSection")} color="profiles">
        <EventLinks />
      </Section>
      <PremiumSetting />
      <Section title={t("about")} color="profiles">
        <SettingsGroup>
          <SettingsRow
            icon="shield-checkmark-outline"
            title={t("privacy.title")}
            onPress={() => router.navigate("/settings/privacy")}
          />
          <SettingsRow
            icon="document-text-outline"
            title={t("premium:terms.title")}
            onPress={() => router.navigate("/settings/terms")}
          />
          <SettingsRow
            icon="library-outline"
            title={t("credits.title")}
            onPress={() => router.navigate("/settings/credits")}
          />
          <SettingsRow icon="information-circle-outline" title={t("version")} value={appConfig.expo.version} />
        </SettingsGroup>
      </Section>
      <Section title={t("disclaimer.title")} color="profiles">
        <Card>
          <Text color="secondary">{t("disclaimer.body")}</Text>
        </Card>
      </Section>
    </Screen>
  );
}
