import type { ObjectType } from "@skyglint/api/objects";

export interface SampleElements {
  epochMs: number;
  meanMotion: number;
  eccentricity: number;
  inclination: number;
  raan: number;
  argPerigee: number;
  meanAnomaly: number;
  bstar: number;
  meanMotionDot: number;
}

export interface SampleObject {
  noradId: number;
  name: string;
  intlDesignator: string;
  type: ObjectType;
  owner: string;
  active: boolean;
  bright: boolean;
  hostId: number | null;
  /** As `YYYY-MM-DD`. Objects whose designators start alike share it, and their site. */
  launchDate: string;
  launchSite: string;
  decayDate: string | null;
  elements: SampleElements | null;
}

export type SampleSize = "small" | "full";

export function createSampleCatalog(_now: Date, _size: SampleSize): SampleObject[] {
  return [];
}
