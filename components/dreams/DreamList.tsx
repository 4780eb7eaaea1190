import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";

import { Disclaimer } from "@/components/ui/Disclaimer";
import { ListSeparator } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useContentPadding } from "@/hooks/useContentPadding";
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

export function DreamList({ sections }: { sections: DreamSection[] }): ReactNode {
  return (
    <FlashList
      data={sections.flatMap(createRows)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === "heading" ? <Section title={row.title} color="dreams" /> : <DreamCard entry={row.entry} />
      }
      ItemSeparatorComponent={ListSeparator}
      ListFooterComponent={Disclaimer}
      contentContainerStyle={useContentPadding()}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
