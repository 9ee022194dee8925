import type { ReactNode } from "react";

import { PassSettingsScreen } from "@/components/passes/pass-settings-screen";

export default function PassSettingsRoute(): ReactNode {
  return <PassSettingsScreen />;
}
