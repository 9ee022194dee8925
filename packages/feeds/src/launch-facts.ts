import type { DatePrecision, LaunchStatus } from "@skyglint/api/events/launches";

/** What both GCAT and Launch Library say of a launch. */
export interface LaunchFacts {
  id: string;
  designatorPrefix: string | null;
  name: string;
  date: Date;
  precision: DatePrecision;
  status: LaunchStatus;
  vehicle: string;
}
