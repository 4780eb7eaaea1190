import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RadioRow } from "@/components/profiles/RadioRow";
import { Field } from "@/components/ui/Field";
import { SelectField } from "@/components/ui/SelectField";
import { Text } from "@/components/ui/Text";
import type { OffsetOptions } from "@/lib/profiles/offsetOptions";
import { formatUtcOffset } from "@/lib/timezone/utcOffset";

import type { DraftFieldsProps } from "./draftFieldsProps";

const OPTION_KEYS = ["first", "second"] as const;

/** Shows the resolved offset in a picker that can override it, or asks which of two offsets applies. */
export function UtcOffsetField(props: DraftFieldsProps & { options: OffsetOptions | null }): ReactNode {
  const { draft, errors, options, onChange } = props;
  const { t } = useTranslation("profiles");
  const label = t("utcOffset.label");

  if (options === null) return <Field label={label} hint={t("utcOffset.pending")} />;
  const { kind, offsetsMinutes, defaultOffsetMinutes } = options;
  const selectedOffsetMinutes = draft.utcOffsetOverrideMinutes ?? defaultOffsetMinutes;

  function selectOffset(offsetMinutes: number): void {
    onChange({ utcOffsetOverrideMinutes: offsetMinutes === defaultOffsetMinutes ? null : offsetMinutes });
  }

  function formatOption(offsetMinutes: number): string {
    const offset = formatUtcOffset(offsetMinutes);
    return offsetMinutes === defaultOffsetMinutes ? t("utcOffset.automatic", { offset }) : offset;
  }

  if (kind === "unique") {
    return (
      <SelectField
        label={label}
        hint={t("utcOffset.unique.explanation")}
        options={offsetsMinutes.map((value) => ({ value, label: formatOption(value) }))}
        value={draft.utcOffsetOverrideMinutes ?? defaultOffsetMinutes}
        onChange={selectOffset}
      />
    );
  }
  return (
    <Field label={label} error={errors.utcOffset ? t("utcOffset.required") : undefined}>
      <View role="radiogroup" aria-label={label} className="gap-2">
        <Text>{t(`utcOffset.${kind}.explanation`)}</Text>
        {offsetsMinutes.map((offsetMinutes, index) => (
          <RadioRow
            key={OPTION_KEYS[index]}
            title={formatOption(offsetMinutes)}
            subtitle={t(`utcOffset.${kind}.${OPTION_KEYS[index]}`)}
            selected={offsetMinutes === selectedOffsetMinutes}
            onPress={() => selectOffset(offsetMinutes)}
          />
        ))}
      </View>
    </Field>
  );
}
