import type { ReactNode } from "react";

import { ObjectsScreen } from "@/components/globe/objects-screen";

export default function ObjectsRoute(): ReactNode {
  return <ObjectsScreen />;
}
