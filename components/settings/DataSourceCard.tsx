import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { LinkButton } from "@/components/ui/LinkButton";
import { ReadingCard } from "@/components/ui/ReadingCard";
import { Text } from "@/components/ui/Text";
import type { DataSource, License } from "@/data/dataSources";
import licenseTexts from "@/data/licenseTexts.json";

/** Opens a licence's notices and terms, which are legal text and stay in English. */
function LicenseChip({ license }: { license: License }): ReactNode {
  const { t } = useTranslation("settings");
  const [isOpen, setIsOpen] = useState(false);
  const title = t("credits.license", { name: license.name });
  return (
    <ChipGroup>
      <Chip label={title} color="profiles" icon="document-text-outline" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          {[...license.notices, ...licenseTexts[license.name]].map((paragraph) => (
            <Text key={paragraph} selectable language="en" variant="label" color="secondary">
              {paragraph}
            </Text>
          ))}
          {"url" in license && (
            <LinkButton label={t("credits.openLicense")} url={license.url} failureMessage={t("credits.openFailed")} />
          )}
        </BottomSheet>
      )}
    </ChipGroup>
  );
}

export function DataSourceCard({ source: { id, license } }: { source: DataSource }): ReactNode {
  const { t } = useTranslation("settings");
  return (
    <ReadingCard title={t(`credits.sources.${id}.title`)} body={t(`credits.sources.${id}.body`)}>
      {license && <LicenseChip license={license} />}
    </ReadingCard>
  );
}
