import type { ReactNode } from "react";

import { SearchScreen } from "@/components/catalog/search-screen";

export default function SearchRoute(): ReactNode {
  return <SearchScreen />;
}
