import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { computeNameNumbers, type NameNumber, type NameNumberId } from "@/lib/numerology/nameNumbers";

import { NumberCard } from "./NumberCard";

function NameNumberCard({ id, nameNumber }: { id: NameNumberId; nameNumber: NameNumber }): ReactNode {
  const { t } = useTranslation("numerology");
  const steps = nameNumber.words.map((reduction) => ({
    label: `${reduction.word}: ${reduction.letters.join(" + ")}`,
    reduction,
  }));
  return (
    <NumberCard
      name={t(`${id}.name`)}
      subtitle={t(`${id}.role`)}
      meaning={t(`${id}.meanings.${nameNumber.value}`)}
      method={t(`${id}.method`)}
      steps={steps}
      total={nameNumber}
    />
  );
}

function NameNumberCards({ fullName }: { fullName: string }): ReactNode {
  const { t } = useTranslation("numerology");
  if (fullName.trim() === "") return <Notice message={t("notices.missingName")} />;

  const { expression, soulUrge, personality } = computeNameNumbers(fullName);
  if (expression === null) return <Notice kind="warning" message={t("notices.noLatinLetters")} />;
  return (
    <>
      <NameNumberCard id="expression" nameNumber={expression} />
      {soulUrge ? <NameNumberCard id="soulUrge" nameNumber={soulUrge} /> : <Notice message={t("notices.noVowels")} />}
      {personality ? (
        <NameNumberCard id="personality" nameNumber={personality} />
      ) : (
        <Notice message={t("notices.noConsonants")} />
      )}
    </>
  );
}

export function NameSection({ fullName }: { fullName: string }): ReactNode {
  const { t } = useTranslation("numerology");
  return (
    <Section title={t("sections.name")} color="numerology">
      <NameNumberCards fullName={fullName} />
    </Section>
  );
}
