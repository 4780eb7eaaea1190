import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { TabBar } from "@/components/navigation/TabBar";
import { TabScreenContext } from "@/providers/TabScreenContext";

export default function TabLayout(): ReactNode {
  return (
    <TabScreenContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
    </TabScreenContext>
  );
}
