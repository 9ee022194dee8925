import type { ReactNode } from "react";

import { FiltersScreen } from "@/components/filters/filters-screen";

export default function FiltersRoute(): ReactNode {
  return <FiltersScreen />;
}
