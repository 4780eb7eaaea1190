import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { WriteFailedNotice } from "@/components/ui/StorageNotice";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { DREAM_REGIONS, type DreamRegion } from "@/lib/dreams/dreamEntries";
import { useSettingsStore } from "@/stores/settingsStore";

export function RegionSwitch(): ReactNode {
  const { t } = useTranslation("dreams");
  const settings = useSettingsStore();
  const regionUpdate = useAsyncAction((dreamRegion: DreamRegion) => settings.update({ dreamRegion }));
  return (
    <>
      <SegmentedControl
        label={t("regionLabel")}
        options={DREAM_REGIONS.map((region) => ({ value: region, label: t(`regions.${region}`) }))}
        value={settings.value.dreamRegion}
        onChange={regionUpdate.run}
      />
      {regionUpdate.hasFailed && <WriteFailedNotice />}
    </>
  );
}
