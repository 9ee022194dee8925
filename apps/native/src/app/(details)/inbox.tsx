import type { ReactNode } from "react";

import { InboxScreen } from "@/components/notifications/inbox-screen";

export default function InboxRoute(): ReactNode {
  return <InboxScreen />;
}
