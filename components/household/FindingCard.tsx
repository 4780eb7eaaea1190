import type { PropsWithChildren, ReactNode } from "react";

import { Chip } from "@/components/ui/Chip";
import { ReadingCard } from "@/components/ui/ReadingCard";

import { type Finding, RATING_ICONS } from "./finding";

export function FindingCard({ finding, children }: PropsWithChildren<{ finding: Finding }>): ReactNode {
  const { title, subtitle, body, rating, verdict } = finding;
  return (
    <ReadingCard
      title={title}
      subtitle={subtitle}
      body={body}
      badge={<Chip label={verdict} color={rating} icon={RATING_ICONS[rating]} />}
    >
      {children}
    </ReadingCard>
  );
}

export function FindingList({ findings }: { findings: Finding[] }): ReactNode {
  return findings.map((finding) => <FindingCard key={finding.title} finding={finding} />);
}
