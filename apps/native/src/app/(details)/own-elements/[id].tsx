import type { ReactNode } from "react";

import { OwnFrequencyScreen } from "@/components/catalog/own-elements-forms";
import { DetailRoute } from "@/components/navigation/detail-route";
import { ObjectParams } from "@skyglint/api/fields";

export default function OwnFrequencyRoute(): ReactNode {
  return (
    <DetailRoute title="" params={ObjectParams}>
      {(ownId) => <OwnFrequencyScreen key={ownId} ownId={ownId} />}
    </DetailRoute>
  );
}
