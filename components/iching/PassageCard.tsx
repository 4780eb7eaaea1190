import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { Passage } from "@/lib/iching/interpretation";

import { usePassageText } from "./usePassageText";

function LabeledParagraph({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <View className="gap-0.5">
      <Text variant="labelStrong" color="iching">
        {label}
      </Text>
      <Text color="secondary">{text}</Text>
    </View>
  );
}

export function PassageCard({ passage, header }: { passage: Passage; header?: ReactNode }): ReactNode {
  const { t } = useTranslation("iching");
  const { name, body, advice } = usePassageText(passage);
  return (
    <Card className="gap-2">
      {header}
      <LabeledParagraph label={name} text={body} />
      {advice !== undefined && <LabeledParagraph label={t("advice")} text={advice} />}
    </Card>
  );
}
