import type { ReactNode } from "react";

import { OrbitScreen } from "@/components/friends/friends-screen";

export default function OrbitRoute(): ReactNode {
  return <OrbitScreen />;
}
