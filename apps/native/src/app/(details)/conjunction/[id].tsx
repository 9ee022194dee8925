import type { ReactNode } from "react";

import { ConjunctionScreen } from "@/components/events/conjunction-screen";
import { DetailRoute } from "@/components/navigation/detail-route";
import { ConjunctionParams } from "@skyglint/api/events/conjunctions";

export default function ConjunctionRoute(): ReactNode {
  return (
    <DetailRoute title="Close approach" params={ConjunctionParams}>
      {(id) => <ConjunctionScreen id={id} />}
    </DetailRoute>
  );
}
