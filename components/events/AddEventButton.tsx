import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";

import { openEventEditor } from "./openEventEditor";

/** Starts a new event on the lunar day and month of `date`. */
export function AddEventButton({ date }: { date: string }): ReactNode {
  const { t } = useTranslation("events");
  return <Button variant="tinted" label={t("add")} onPress={() => openEventEditor({ date })} />;
}
