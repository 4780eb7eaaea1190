import type { TFunction } from "i18next";

import type { HoangOcResult } from "@/lib/household/hoangOc";
import type { KimLauResult } from "@/lib/household/kimLau";
import type { TamTaiResult } from "@/lib/household/tamTai";

import type { Finding } from "./finding";

type Translate = TFunction<"household">;

function describeRule(t: Translate, rule: "kimLau" | "hoangOc" | "tamTai", passed: boolean): Omit<Finding, "body"> {
  const title = t(`${rule}.name`);
  const outcome = passed ? "passed" : "failed";
  return {
    title,
    rating: passed ? "good" : "bad",
    verdict: t(`verdicts.${outcome}`),
    summary: t(`ruleSummaries.${outcome}`, { rule: title }),
  };
}

export function describeKimLau(t: Translate, { passed, kind }: KimLauResult): Finding {
  return {
    ...describeRule(t, "kimLau", passed),
    subtitle: t(`kimLau.kinds.${kind ?? "none"}.name`),
    body: t(`kimLau.kinds.${kind ?? "none"}.meaning`),
  };
}

export function describeHoangOc(t: Translate, { passed, kind }: HoangOcResult): Finding {
  return {
    ...describeRule(t, "hoangOc", passed),
    subtitle: t(`hoangOc.kinds.${kind}.name`),
    body: t(`hoangOc.kinds.${kind}.meaning`),
  };
}

export function describeTamTai(t: Translate, { passed, kind, period }: TamTaiResult): Finding {
  return {
    ...describeRule(t, "tamTai", passed),
    subtitle: t(`tamTai.kinds.${kind ?? "none"}.name`, period),
    body: t(`tamTai.kinds.${kind ?? "none"}.meaning`),
  };
}
