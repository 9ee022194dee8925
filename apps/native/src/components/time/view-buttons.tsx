import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { useClockValue } from "@/hooks/use-clock";
import { useOpenTab } from "@/hooks/use-navigation";
import { useHasMotion } from "@/hooks/use-sky";
import { canJumpTo } from "@/lib/view-time";

interface ViewButtonsProps {
  noradId: number;
  /** An object to be shown with it. */
  otherId?: number;
  timeMs: number;
  /** Without one, the view opens paused. */
  speed?: number;
  /** Whether the object is above the user's horizon then. */
  isUp: boolean;
}

/** Open the Sky or the Globe on an object at another time. Nothing shows if that is too far off. */
export function ViewButtons({
  noradId,
  otherId,
  timeMs,
  speed,
  isUp,
}: ViewButtonsProps): ReactNode {
  const openTab = useOpenTab();
  const hasMotion = useHasMotion();
  if (!useClockValue((nowMs) => canJumpTo(timeMs, nowMs))) return null;

  const params = { with: otherId, at: Math.round(timeMs), speed };
  return (
    <View className="flex-row flex-wrap gap-3">
      {isUp && hasMotion && (
        <Button
          variant="secondary"
          label="Show in the Sky"
          onPress={() => openTab({ pathname: "/sky", params: { find: noradId, ...params } })}
          className="grow px-2"
        />
      )}
      <Button
        variant="secondary"
        label="Show on the Globe"
        onPress={() => openTab({ pathname: "/", params: { focus: noradId, ...params } })}
        className="grow px-2"
      />
    </View>
  );
}
