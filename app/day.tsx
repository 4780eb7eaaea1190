import type { ReactNode } from "react";

import { AlmanacScreen } from "@/components/today/AlmanacScreen";

/** Today as a stacked screen, so that Back returns to the list or calendar that opened the date. */
export default function DayRoute(): ReactNode {
  return <AlmanacScreen />;
}
