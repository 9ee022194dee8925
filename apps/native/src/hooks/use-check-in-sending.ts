import { useCallback, useEffect } from "react";

import { formatCount } from "@/lib/format/numbers";
import { sessionStore } from "@/lib/session";
import { checkInQueue } from "@/lib/spot/queue";
import { sendQueued } from "@/lib/spot/send";
import { toast } from "@/lib/toast";
import { SECOND_MS } from "@skyglint/astro/time";

import { useOnForeground } from "./use-on-foreground";
import { useOnServerBack } from "./use-reachable";
import { useServices } from "./use-services";

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Sends queued check-ins whenever there is a new chance that they will get through. */
export function useCheckInSending(): void {
  const services = useServices();

  const send = useCallback(async () => {
    const points = await sendQueued(services);
    if (points > 0) toast.success(`${formatCount(points, "point")} confirmed`);
  }, [services]);

  useEffect(
    () =>
      checkInQueue(services).subscribe(({ notices }, previous) => {
        if (notices.length > previous.notices.length) toast.error("A check-in did not count");
      }),
    [services],
  );

  useOnForeground(send);
  useOnServerBack(send);
  useEffect(() => services.clock.every(RETRY_INTERVAL_MS, send), [send, services]);
  useEffect(() => sessionStore(services).subscribe(send), [send, services]);
}
