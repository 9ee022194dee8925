import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { useOpenTab } from "@/hooks/use-navigation";
import { useHasMotion } from "@/hooks/use-sky";

interface FindInSkyButtonProps {
  noradId: number;
  variant: "primary" | "secondary";
  /** Leaves the time shown as it is, where the Sky would otherwise open live. */
  keepsTime?: boolean;
  className?: string;
}

/** Shows nothing on a phone that cannot tell where it is aimed. */
export function FindInSkyButton({ noradId, keepsTime, ...look }: FindInSkyButtonProps): ReactNode {
  const openTab = useOpenTab();
  if (!useHasMotion()) return null;
  return (
    <Button
      label="Find in the sky"
      onPress={() => openTab(`/sky?find=${noradId}${keepsTime ? "" : "&at=now"}`)}
      {...look}
    />
  );
}
