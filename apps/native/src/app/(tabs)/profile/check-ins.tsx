import type { ReactNode } from "react";

import { CheckInsScreen } from "@/components/game/check-ins-screen";

export default function CheckInsRoute(): ReactNode {
  return <CheckInsScreen />;
}
