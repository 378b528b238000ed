import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { TabBarHeightContext } from "@/shared/components";

import { TAB_BAR_HEIGHT, TabBar } from "./TabBar";

export function TabsLayout(): ReactNode {
  return (
    <TabBarHeightContext value={TAB_BAR_HEIGHT}>
      <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="index" />
        <Tabs.Screen name="projects" />
        <Tabs.Screen name="account" />
      </Tabs>
    </TabBarHeightContext>
  );
}
