import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { AppTabs } from "@/components/navigation/app-tabs";
import { useSetting } from "@/hooks/use-app";

export default function TabsLayout(): ReactNode {
  return useSetting("onboarded") ? <AppTabs /> : <Redirect href="/onboarding" />;
}
