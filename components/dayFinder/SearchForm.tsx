import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProfileField } from "@/components/profiles/ProfileField";
import { Card } from "@/components/ui/Card";
import { DateField } from "@/components/ui/DateField";
import { SelectField } from "@/components/ui/SelectField";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { useNarrowLayout } from "@/hooks/useNarrowLayout";
import { ACTIVITIES } from "@/lib/almanac/activities";
import { MAX_RANGE_DAYS } from "@/lib/almanac/dayFinder";
import { MAX_YEAR, MIN_YEAR } from "@/lib/calendar/solarDate";
import { capitalizeFirstLetter } from "@/lib/text/capitalize";

import type { DaySearch } from "./useDaySearch";

const RANGE_LIMITS = { minYear: MIN_YEAR, maxYear: MAX_YEAR, maxDays: MAX_RANGE_DAYS };

const RANGE_ERRORS = {
  invalidStartDate: { field: "startDate", messageKey: "errors.outOfRange" },
  invalidEndDate: { field: "endDate", messageKey: "errors.outOfRange" },
  reversed: { field: "endDate", messageKey: "errors.reversed" },
  tooLong: { field: "endDate", messageKey: "errors.tooLong" },
} as const;

const PROFILE_FIELDS = [
  { field: "firstProfileId", otherField: "secondProfileId", labelKey: "people.first", weddingLabelKey: "people.bride" },
  {
    field: "secondProfileId",
    otherField: "firstProfileId",
    labelKey: "people.second",
    weddingLabelKey: "people.groom",
  },
] as const;

export function SearchForm({ search: { criteria, updateCriteria, rangeError } }: { search: DaySearch }): ReactNode {
  const { t } = useTranslation(["dayFinder", "almanac"]);
  const isNarrow = useNarrowLayout();
  const isWedding = criteria.activity === "wedding";
  const error = rangeError && RANGE_ERRORS[rangeError];
  const activityOptions = ACTIVITIES.map((activity) => ({
    value: activity,
    label: capitalizeFirstLetter(t(`almanac:activities.${activity}`)),
  }));
  return (
    <Card className="gap-3">
      <SelectField
        label={t("activity")}
        hint={criteria.activity === "medical" ? t("almanac:medicalCaveat") : undefined}
        options={activityOptions}
        value={criteria.activity}
        onChange={(activity) => updateCriteria({ activity })}
      />
      <View className={isNarrow ? "gap-3" : "flex-row gap-2"}>
        {(["startDate", "endDate"] as const).map((field) => (
          <View key={field} className={isNarrow ? "w-full" : "flex-1"}>
            <DateField
              label={t(field)}
              value={criteria[field]}
              error={error?.field === field ? t(error.messageKey, RANGE_LIMITS) : undefined}
              onChange={(date) => updateCriteria({ [field]: date })}
            />
          </View>
        ))}
      </View>
      {PROFILE_FIELDS.map(({ field, otherField, labelKey, weddingLabelKey }) => (
        <ProfileField
          key={field}
          label={t(isWedding ? weddingLabelKey : labelKey)}
          profileId={criteria[field]}
          excludedId={criteria[otherField] ?? undefined}
          onSelect={(profileId) => updateCriteria({ [field]: profileId })}
          onSelectNone={() => updateCriteria({ [field]: null })}
        />
      ))}
      <Text variant="label" color="tertiary">
        {t(isWedding ? "coupleHint" : "peopleHint")}
      </Text>
      <SwitchRow
        title={t("weekendsOnly")}
        value={criteria.weekendsOnly}
        onChange={(weekendsOnly) => updateCriteria({ weekendsOnly })}
      />
    </Card>
  );
}
