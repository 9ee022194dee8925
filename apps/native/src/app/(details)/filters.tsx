import type { ReactNode } from "react";

import { FiltersScreen } from "@/components/catalog/filters-screen";

export default function FiltersRoute(): ReactNode {
  return <FiltersScreen />;
}
