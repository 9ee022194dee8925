import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { useHasMotion } from "@/hooks/use-has-motion";
import { useOpenTab } from "@/hooks/use-open-tab";

interface FindInSkyButtonProps {
  noradId: number;
  variant: "primary" | "secondary";
  className?: string;
}

/** Shows nothing on a phone that cannot tell where it is aimed. */
export function FindInSkyButton({ noradId, ...look }: FindInSkyButtonProps): ReactNode {
  const openTab = useOpenTab();
  if (!useHasMotion()) return null;
  return (
    <Button label="Find in the sky" onPress={() => openTab(`/sky?find=${noradId}`)} {...look} />
  );
}
