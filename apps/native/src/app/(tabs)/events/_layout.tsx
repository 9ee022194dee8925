import type { ReactNode } from "react";

import { TabStack } from "@/components/navigation/stacks";

export default function EventsLayout(): ReactNode {
  return <TabStack title="Events" />;
}
