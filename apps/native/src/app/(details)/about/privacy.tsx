import type { ReactNode } from "react";

import { PrivacyScreen } from "@/components/about/privacy-screen";

export default function PrivacyRoute(): ReactNode {
  return <PrivacyScreen />;
}
