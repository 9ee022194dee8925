import type { ReactNode } from "react";

import { TabStack } from "@/components/navigation/tab-stack";

export default function NewsLayout(): ReactNode {
  return <TabStack title="News" />;
}
