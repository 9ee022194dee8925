import type { ReactNode } from "react";

import { DetailRoute } from "@/components/navigation/detail-route";
import { PassScreen } from "@/components/passes/pass-screen";
import { formatPassId, PassParams } from "@/lib/passes/identity";

export default function PassRoute(): ReactNode {
  return (
    <DetailRoute title="Pass" params={PassParams}>
      {(passKey) => <PassScreen key={formatPassId(passKey)} passKey={passKey} />}
    </DetailRoute>
  );
}
