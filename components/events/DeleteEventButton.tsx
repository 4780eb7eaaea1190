import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import type { LunarEvent } from "@/lib/events/lunarEvent";
import { useEventStore } from "@/stores/eventStore";

export function DeleteEventButton({ event, onDeleted }: { event: LunarEvent; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation(["events", "common"]);
  const removeEvent = useEventStore((store) => store.remove);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View>
      <Button variant="destructive" label={t("editor.delete")} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t("editor.deleteTitle")}
          message={t("editor.deleteMessage", { title: event.title })}
          confirmLabel={t("common:actions.delete")}
          onConfirm={() => removeEvent(event.id).then(onDeleted)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
