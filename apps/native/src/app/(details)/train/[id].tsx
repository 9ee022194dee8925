import type { ReactNode } from "react";

import { DetailRoute } from "@/components/navigation/detail-route";
import { TrainScreen } from "@/components/passes/train-screen";
import { ObjectParams } from "@skyglint/api/fields";

export default function TrainRoute(): ReactNode {
  return (
    <DetailRoute title="" params={ObjectParams}>
      {(noradId) => <TrainScreen key={noradId} noradId={noradId} />}
    </DetailRoute>
  );
}
