import type { ReactNode } from "react";

import { TabStack } from "@/components/navigation/stacks";

export const unstable_settings = { anchor: "index" };

export default function ProfileLayout(): ReactNode {
  return <TabStack title="Profile" />;
}
