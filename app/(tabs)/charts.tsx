import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CHART_TYPES, ChartsScreen } from "@/components/charts/ChartsScreen";

export default function ChartsRoute(): ReactNode {
  const parameters = useLocalSearchParams();
  const type = CHART_TYPES.find((chartType) => chartType === parameters.type) ?? "ziwei";
  return <ChartsScreen type={type} onTypeChange={(nextType) => router.setParams({ type: nextType })} />;
}
