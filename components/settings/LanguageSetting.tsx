import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Option } from "@/components/ui/choice";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StorageNotice, WriteFailedNotice } from "@/components/ui/StorageNotice";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import type { Language } from "@/lib/text/languages";
import { useSettingsStore } from "@/stores/settingsStore";

/** Each name is in its own language, so that a reader can find it whichever language is active. */
const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: "vi", label: "Tiếng Việt", language: "vi" },
  { value: "en", label: "English", language: "en" },
  { value: "zh", label: "中文", language: "zh" },
];

export function LanguageSetting(): ReactNode {
  const { t } = useTranslation("settings");
  const settings = useSettingsStore();
  const languageUpdate = useAsyncAction((lang: Language) => settings.update({ lang }));
  return (
    <Section title={t("language")} color="profiles">
      <StorageNotice state={settings} />
      <SegmentedControl
        label={t("language")}
        options={LANGUAGE_OPTIONS}
        value={settings.value.lang}
        onChange={languageUpdate.run}
      />
      {languageUpdate.hasFailed && <WriteFailedNotice />}
    </Section>
  );
}
