import IconMapPinQuestion from "@tabler/icons-react-native/IconMapPinQuestion";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { useStalePlaceAge } from "@/hooks/use-places";

/** Shows nothing unless the place is a stale fix. */
export function StalePlaceBanner({ className }: { className?: string }): ReactNode {
  const age = useStalePlaceAge();
  if (!age) return null;
  return (
    <Banner
      icon={IconMapPinQuestion}
      tone="warning"
      message={`Shown for where you were ${age}.`}
      action={{ label: "Update", onPress: () => router.push("/location") }}
      className={className}
    />
  );
}
