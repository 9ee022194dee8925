import type { ReactNode } from "react";

import { RemindersScreen } from "@/components/passes/reminders-screen";

export default function RemindersRoute(): ReactNode {
  return <RemindersScreen />;
}
