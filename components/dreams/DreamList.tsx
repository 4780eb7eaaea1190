import type { ReactNode } from "react";

import { Disclaimer } from "@/components/ui/Disclaimer";
import { ScreenList } from "@/components/ui/List";
import { Section } from "@/components/ui/Section";
import type { DreamEntry } from "@/lib/dreams/dreamEntries";

import { DreamCard } from "./DreamCard";

interface DreamSection {
  title: string;
  entries: DreamEntry[];
}

type Row = { type: "heading"; key: string; title: string } | { type: "entry"; key: string; entry: DreamEntry };

function createRows({ title, entries }: DreamSection): Row[] {
  const entryRows = entries.map((entry): Row => ({ type: "entry", key: entry.key, entry }));
  return [{ type: "heading", key: title, title }, ...entryRows];
}

export function DreamList({ sections, filterKey }: { sections: DreamSection[]; filterKey: string }): ReactNode {
  return (
    <ScreenList
      data={sections.flatMap(createRows)}
      filterKey={filterKey}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === "heading" ? <Section title={row.title} color="dreams" /> : <DreamCard entry={row.entry} />
      }
      ListFooterComponent={Disclaimer}
    />
  );
}
