import { useEffect } from "react";

import { sessionStore } from "@/lib/account/session";
import type { Route } from "@/lib/backoff";
import { formatCount } from "@/lib/format";
import { checkInQueue } from "@/lib/game/check-ins";
import { sendQueued } from "@/lib/game/send";
import { toast } from "@/lib/toast";
import type { Services } from "@/services/services";
import { SECOND_MS } from "@skyglint/astro/time";

import { useBackgroundSync } from "./use-polling";
import { useServices } from "./use-services";

const ROUTES: Route[] = ["/checkins"];
const POLL_INTERVAL_MS = 30 * SECOND_MS;

async function sendAndAnnounce(services: Services): Promise<void> {
  const points = await sendQueued(services);
  if (points > 0) toast.success(`${formatCount(points, "point")} confirmed`);
}

/** Sends queued check-ins whenever there is a new chance that they will get through. */
export function useCheckInSending(): void {
  const services = useServices();
  const send = useBackgroundSync(sendAndAnnounce, { routes: ROUTES, intervalMs: POLL_INTERVAL_MS });

  useEffect(
    () =>
      checkInQueue(services).subscribe(({ notices }, previous) => {
        if (notices.length > previous.notices.length) toast.error("A check-in did not count");
      }),
    [services],
  );

  useEffect(() => sessionStore(services).subscribe(send), [send, services]);
}
