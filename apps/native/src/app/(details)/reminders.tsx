import type { ReactNode } from "react";

import { RemindersScreen } from "@/components/reminders/reminders-screen";

export default function RemindersRoute(): ReactNode {
  return <RemindersScreen />;
}
