import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DreamCategories } from "@/components/dreams/DreamCategories";
import { DreamResults } from "@/components/dreams/DreamResults";
import { RegionSwitch } from "@/components/dreams/RegionSwitch";
import { ScreenFrame } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/TextField";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { normalizeText } from "@/lib/text/folding";

const SEARCH_DEBOUNCE_MS = 200;

export default function DreamsRoute(): ReactNode {
  const { t } = useTranslation("dreams");
  const [searchText, setSearchText] = useState("");
  const query = useDebouncedValue(normalizeText(searchText), SEARCH_DEBOUNCE_MS);
  return (
    <ScreenFrame title={t("title")}>
      <View className="gap-2 px-4 pb-2">
        <SearchField label={t("search")} value={searchText} onChangeText={setSearchText} />
        <RegionSwitch />
      </View>
      {query === "" ? <DreamCategories /> : <DreamResults query={query} onChangeQuery={setSearchText} />}
    </ScreenFrame>
  );
}
