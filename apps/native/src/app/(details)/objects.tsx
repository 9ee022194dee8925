import type { ReactNode } from "react";

import { ObjectsScreen } from "@/components/catalog/objects-screen";

export default function ObjectsRoute(): ReactNode {
  return <ObjectsScreen />;
}
