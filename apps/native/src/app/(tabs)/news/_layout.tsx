import type { ReactNode } from "react";

import { TabStack } from "@/components/navigation/stacks";

export default function NewsLayout(): ReactNode {
  return <TabStack title="News" />;
}
