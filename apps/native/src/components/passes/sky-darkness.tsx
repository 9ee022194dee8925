import type { ReactNode } from "react";

import { SegmentedControl } from "@/components/ui/segmented-control";
import { useApp, useSetting } from "@/hooks/use-app";

const OPTIONS = [
  { label: "Town", value: "town" },
  { label: "Suburb", value: "suburb" },
  { label: "Dark sky", value: "dark" },
] as const;

/** The one choice that sets how faint a sighting may be. */
export function SkyDarknessControl({ className }: { className?: string }): ReactNode {
  const { settings } = useApp();
  return (
    <SegmentedControl
      options={OPTIONS}
      value={useSetting("skyDarkness")}
      onChange={(skyDarkness) => settings.setState({ skyDarkness })}
      className={className}
    />
  );
}
