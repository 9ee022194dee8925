import type { Fix, Location } from "@/services/location";

import { createStandInPermission, type StandInPermission } from "./permission";

export interface StandInLocation extends Location {
  permission: StandInPermission;
  fix: Fix | null;
}

export function createStandInLocation(): StandInLocation {
  const location: StandInLocation = {
    permission: createStandInPermission("askable"),
    fix: { latDeg: 52, lonDeg: 5, heightM: 0, approximate: false },
    locate: async () => (location.permission.state === "granted" ? location.fix : null),
  };
  return location;
}
