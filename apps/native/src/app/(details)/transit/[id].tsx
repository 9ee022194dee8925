import type { ReactNode } from "react";

import { TransitScreen } from "@/components/events/transit-screen";
import { DetailRoute } from "@/components/navigation/detail-route";
import { formatTransitId, TransitParams } from "@/lib/events/transits";

export default function TransitRoute(): ReactNode {
  return (
    <DetailRoute title="Transit" params={TransitParams}>
      {(transitKey) => <TransitScreen key={formatTransitId(transitKey)} {...transitKey} />}
    </DetailRoute>
  );
}
