import type { ReactNode } from "react";

import { PresetsScreen } from "@/components/profile/presets-screen";

export default function PresetsRoute(): ReactNode {
  return <PresetsScreen />;
}
