import type { ReactNode } from "react";
import { z } from "zod";

import { SetScreen } from "@/components/game/set-screen";
import { DetailRoute } from "@/components/navigation/detail-route";
import { SETS } from "@skyglint/api/game/sets";

const SetParams = z.object({ id: z.enum(SETS.map(({ id }) => id)) });

export default function SetRoute(): ReactNode {
  return (
    <DetailRoute title="Badge" params={SetParams}>
      {(id) => <SetScreen set={SETS.find((set) => set.id === id)!} />}
    </DetailRoute>
  );
}
