import IconSun from "@tabler/icons-react-native/IconSun";
import { type ReactNode, useEffect, useState } from "react";

import { Banner } from "@/components/ui/banner";
import { useApp } from "@/hooks/use-app";
import { useIsPointing } from "@/hooks/use-sky";
import type { Sky } from "@/lib/sky/sky";
import { isNearSun, MIN_FROM_SUN_DEG } from "@/lib/sky/visible-lights";

const CHECK_INTERVAL_MS = 250;
/** Keeps a trembling hand from turning the warning on and off. */
const HYSTERESIS_DEG = 5;

export function SunWarning({ sky }: { sky: Sky }): ReactNode {
  const app = useApp();
  const isPointing = useIsPointing();
  const [isNear, setIsNear] = useState(false);

  useEffect(() => {
    if (!isPointing) return undefined;
    const withinDeg = MIN_FROM_SUN_DEG + (isNear ? HYSTERESIS_DEG : 0);
    return app.clock.every(CHECK_INTERVAL_MS, () => {
      const { axes } = app.pointing.getState();
      setIsNear(axes !== null && isNearSun(sky, axes.forward, withinDeg, app.clock.nowMs()));
    });
  }, [isNear, isPointing, app, sky]);

  if (!isNear) return null;
  return (
    <Banner icon={IconSun} tone="danger" message="You are aiming near the Sun. Never look at it." />
  );
}
