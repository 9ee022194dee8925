import type { ReactNode } from "react";

import { TonightScreen } from "@/components/passes/tonight-screen";

export default function TonightRoute(): ReactNode {
  return <TonightScreen />;
}
