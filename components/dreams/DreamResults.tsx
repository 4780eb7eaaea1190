import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { ScreenScrollView } from "@/components/ui/Screen";
import { getDreamEntries } from "@/lib/dreams/dreamEntries";
import { hasOnlyStopWords, MAX_QUERY_LENGTH, searchDreams } from "@/lib/dreams/dreamSearch";

import { DreamCategories } from "./DreamCategories";
import { DreamList } from "./DreamList";

interface DreamResultsProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

/** Memoized, so that a keystroke repeats no search before the debounced `query` changes. */
export const DreamResults = memo(function DreamResults({ query, onChangeQuery }: DreamResultsProps): ReactNode {
  const { t } = useTranslation("dreams");
  if (query.length > MAX_QUERY_LENGTH) {
    return (
      <ScreenScrollView>
        <Notice kind="error" message={t("queryTooLong", { maxLength: MAX_QUERY_LENGTH })} />
      </ScreenScrollView>
    );
  }

  const entries = searchDreams(getDreamEntries(), query);
  if (entries.length === 0 && hasOnlyStopWords(query)) return <DreamCategories />;
  if (entries.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="cloudy-night-outline"
          color="dreams"
          title={t("noResults.title")}
          message={t("noResults.message")}
          action={{ label: t("noResults.action"), onPress: () => onChangeQuery("") }}
        />
      </ScreenScrollView>
    );
  }
  const title = t("resultCount", { resultCount: entries.length });
  return <DreamList filterKey={query} sections={[{ title, entries }]} />;
});
