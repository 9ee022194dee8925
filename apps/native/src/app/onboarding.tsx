import type { ReactNode } from "react";

import { OnboardingScreen } from "@/components/onboarding/onboarding-screen";

export default function OnboardingRoute(): ReactNode {
  return <OnboardingScreen />;
}
