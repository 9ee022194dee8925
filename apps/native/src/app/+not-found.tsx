import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/navigation/not-found-screen";

export default function NotFoundRoute(): ReactNode {
  return <NotFoundScreen />;
}
