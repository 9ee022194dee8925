import { HOUR_MS } from "@skyglint/astro/time";
import { formatApproaches } from "@skyglint/dev/feeds/celestrak-csv";

/** Has the stand-in feed predict that SO-50 passes Hubble at 0.5 km, each of these hours from now. */
export async function predictApproaches(server, ...hours) {
  const approaches = hours.map((hour) => ({
    primaryId: 27607,
    secondaryId: 20580,
    tca: server.nowMs + hour * HOUR_MS,
    missKm: 0.5,
  }));
  await server.scriptFeed({ path: "/celestrak/SOCRATES", body: formatApproaches(approaches) });
  await server.runJob("conjunctions");
}
