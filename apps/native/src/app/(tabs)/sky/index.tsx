import type { ReactNode } from "react";

import { SkyScreen } from "@/components/sky/sky-screen";

export default function SkyRoute(): ReactNode {
  return <SkyScreen />;
}
