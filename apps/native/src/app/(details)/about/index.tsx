import type { ReactNode } from "react";

import { AboutScreen } from "@/components/about/about-screen";

export default function AboutRoute(): ReactNode {
  return <AboutScreen />;
}
