import type { ObjectType } from "@skyglint/api/catalog/objects";
import type { OrbitElements } from "@skyglint/astro/orbit/orbit";

export interface SampleElements extends OrbitElements {
  meanMotionDot: number;
}

export interface SampleObject {
  noradId: number;
  /** Set until its launch is catalogued. Only CelesTrak's supplemental file has it, by this number. */
  temporaryId?: number;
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
  /** CelesTrak's code for where it went beyond Earth orbit. */
  orbitCentre?: string;
  rcsM2?: number;
  elements: SampleElements | null;
  /** The object that it passes closely, and when. */
  meets?: { noradId: number; afterEpochMs: number };
}
