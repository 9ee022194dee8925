import type { ReactNode } from "react";

import { OrbitScreen } from "@/components/orbit/orbit-screen";

export default function OrbitRoute(): ReactNode {
  return <OrbitScreen />;
}
