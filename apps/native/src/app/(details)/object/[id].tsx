import type { ReactNode } from "react";

import { DetailScreen } from "@/components/detail/detail-screen";
import { DetailRoute } from "@/components/navigation/detail-route";
import { ObjectParams } from "@skyglint/api/fields";

export default function ObjectRoute(): ReactNode {
  return (
    <DetailRoute title="" params={ObjectParams}>
      {(noradId) => <DetailScreen key={noradId} noradId={noradId} />}
    </DetailRoute>
  );
}
