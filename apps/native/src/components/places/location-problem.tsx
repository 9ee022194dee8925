import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useApp } from "@/hooks/use-app";

const MESSAGES = {
  declined: "Location was not allowed. Try again, or choose a place yourself.",
  blocked: "Location is turned off for Skyglint. Allow it in Settings, or choose a place yourself.",
  "no-fix":
    "Your phone could not find where it is. Check that its location is switched on, or try outdoors.",
  approximate:
    "Your phone gives only a rough location, so satellites can appear a few degrees off. Turn on precise location in Settings.",
};

export function LocationProblem({ problem }: { problem: keyof typeof MESSAGES }): ReactNode {
  const { system } = useApp();
  const needsSettings = problem === "blocked" || problem === "approximate";
  useAnnouncement(MESSAGES[problem]);
  return (
    <Banner
      icon={IconAlertTriangle}
      tone="warning"
      message={MESSAGES[problem]}
      action={needsSettings ? { label: "Settings", onPress: system.openSettings } : undefined}
    />
  );
}
