import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "@/hooks/useAsyncAction";

import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { WriteFailedNotice } from "./StorageNotice";
import { Text } from "./Text";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** When it rejects, the sheet stays open and reports a failed write. */
  onConfirm: () => Promise<void> | void;
  /** Called on dismissal, and after `onConfirm` has succeeded. */
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({ title, message, confirmLabel, onConfirm, onClose }: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text color="secondary">{message}</Text>
      {confirmation.hasFailed && <WriteFailedNotice />}
      <Button variant="destructive" label={confirmLabel} busy={confirmation.isRunning} onPress={confirmation.run} />
      <Button variant="plain" label={t("actions.cancel")} onPress={onClose} />
    </BottomSheet>
  );
}
