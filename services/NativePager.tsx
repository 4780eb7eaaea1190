import type { ReactNode, Ref } from "react";
import PagerView from "react-native-pager-view";

import type { PagerProps } from "./pager";

export function NativePager({ ref, ...props }: PagerProps): ReactNode {
  return <PagerView ref={ref as Ref<PagerView>} {...props} />;
}
