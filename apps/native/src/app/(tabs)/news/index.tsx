import type { ReactNode } from "react";

import { NewsScreen } from "@/components/news/news-screen";

export default function NewsRoute(): ReactNode {
  return <NewsScreen />;
}
