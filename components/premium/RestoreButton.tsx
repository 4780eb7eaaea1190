import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/providers/ServicesContext";
import { PLATFORM_STORE } from "@/services/platformStore";
import { restorePurchases } from "@/stores/entitlementStore";
import { useNetworkStore } from "@/stores/networkStore";

const NOTICE_KINDS = { restored: "success", notFound: "info", offline: "error", failed: "error" } as const;

/** Restores purchases and reports the outcome above the button, where it is visible at the end of a screen. */
export function RestoreButton(): ReactNode {
  const { t } = useTranslation("premium");
  const services = useServices();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const [settledOutcome, setSettledOutcome] = useState<keyof typeof NOTICE_KINDS | null>(null);

  const { run, isRunning, hasFailed } = useAsyncAction(async () => {
    setSettledOutcome(null);
    setSettledOutcome(isOnline ? await restorePurchases(services) : "offline");
  });

  const outcome = hasFailed ? "failed" : settledOutcome;
  return (
    <>
      {outcome !== null && (
        <Notice kind={NOTICE_KINDS[outcome]} message={t(`restore.${outcome}`, { store: PLATFORM_STORE.name })} />
      )}
      <Button variant="plain" icon="refresh" label={t("restore.action")} busy={isRunning} onPress={run} />
    </>
  );
}
