import type { PropsWithChildren, ReactNode } from "react";

import { ChipGroup } from "@/components/ui/Chip";
import { ReadingCard } from "@/components/ui/ReadingCard";
import type { Aspect } from "@/lib/western/aspects";
import type { Explanation } from "@/providers/ExplanationContext";

import { AspectGlyphs } from "./Glyph";
import { getAspectColor } from "./glyphs";
import { TermChip } from "./Terms";

interface AspectCardProps extends PropsWithChildren {
  aspect: Aspect;
  description: Explanation;
}

/** An aspect with its reading in full. `children` are further chips. */
export function AspectCard({ aspect, description, children }: AspectCardProps): ReactNode {
  return (
    <ReadingCard {...description} leading={<AspectGlyphs aspect={aspect} />}>
      <ChipGroup>
        <TermChip term={aspect.type} color={getAspectColor(aspect.type)} />
        {aspect.uncertain && <TermChip term="uncertain" />}
        {children}
      </ChipGroup>
    </ReadingCard>
  );
}
