import type { ReactNode } from "react";

import { LaunchScreen } from "@/components/events/launch-screen";
import { DetailRoute } from "@/components/navigation/detail-route";
import { LaunchParams } from "@skyglint/api/events/launches";

export default function LaunchRoute(): ReactNode {
  return (
    <DetailRoute title="Launch" params={LaunchParams}>
      {(id) => <LaunchScreen id={id} />}
    </DetailRoute>
  );
}
