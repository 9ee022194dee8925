import type { ReactNode } from "react";

import { LicencesScreen } from "@/components/about/licences-screen";

export default function LicencesRoute(): ReactNode {
  return <LicencesScreen />;
}
