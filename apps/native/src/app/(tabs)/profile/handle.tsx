import type { ReactNode } from "react";

import { HandleScreen } from "@/components/account/handle-screen";

export default function HandleRoute(): ReactNode {
  return <HandleScreen />;
}
