import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Section } from "@/components/ui/Section";
import { useExplanation } from "@/providers/ExplanationContext";

interface ExplainedSectionProps extends PropsWithChildren {
  title: string;
  explanation: string;
}

/** A section whose title is a technical term, with a button that opens its explanation. */
export function ExplainedSection({ title, explanation, children }: ExplainedSectionProps): ReactNode {
  const { t } = useTranslation("charts");
  const showExplanation = useExplanation();
  return (
    <View className="-mt-2">
      <View className="flex-row items-center">
        <View className="flex-1 pb-1">
          <Section title={title} color="charts" />
        </View>
        <IconButton
          icon="help-circle-outline"
          color="tertiary"
          label={t("explain", { term: title })}
          onPress={() => showExplanation({ title, body: explanation })}
        />
      </View>
      <View className="gap-2">{children}</View>
    </View>
  );
}
