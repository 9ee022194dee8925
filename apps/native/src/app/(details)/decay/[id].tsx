import type { ReactNode } from "react";

import { DecayScreen } from "@/components/events/decay-screen";
import { DetailRoute } from "@/components/navigation/detail-route";
import { ObjectParams } from "@skyglint/api/fields";

export default function DecayRoute(): ReactNode {
  return (
    <DetailRoute title="Re-entry" params={ObjectParams}>
      {(id) => <DecayScreen noradId={id} />}
    </DetailRoute>
  );
}
