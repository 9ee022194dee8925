import type { ReactNode } from "react";

import { DetailRoute } from "@/components/navigation/detail-route";
import { RadioScreen } from "@/components/radio/radio-screen";
import { formatPassId, PassParams } from "@/lib/passes/identity";

export default function RadioRoute(): ReactNode {
  return (
    <DetailRoute title="Radio" params={PassParams}>
      {(passKey) => <RadioScreen key={formatPassId(passKey)} passKey={passKey} />}
    </DetailRoute>
  );
}
