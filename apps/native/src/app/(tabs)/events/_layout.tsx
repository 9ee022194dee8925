import type { ReactNode } from "react";

import { TabStack } from "@/components/navigation/tab-stack";

export default function EventsLayout(): ReactNode {
  return <TabStack title="Events" />;
}
