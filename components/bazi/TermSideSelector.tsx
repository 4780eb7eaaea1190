import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TERM_SIDES, type TermSide, type TermSplit } from "@/lib/bazi/termSplit";

interface TermSideSelectorProps {
  termSplit: TermSplit;
  value: TermSide;
  onChange: (side: TermSide) => void;
}

export function TermSideSelector({ termSplit, value, onChange }: TermSideSelectorProps): ReactNode {
  const { t } = useTranslation(["bazi", "almanac"]);
  const time = termSplit.localTime;
  const options = TERM_SIDES.map((side) => ({ value: side, label: t(`termSplit.${side}`, { time }) }));
  return (
    <>
      <Notice message={t("termSplit.notice", { term: t(`almanac:solarTerms.${termSplit.termId}`), time })} />
      <SegmentedControl label={t("termSplit.label")} options={options} value={value} onChange={onChange} />
    </>
  );
}
