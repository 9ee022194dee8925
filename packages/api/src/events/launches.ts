import { z } from "zod";

import { parseDesignator } from "../catalog/designators";
import { ObjectSummary } from "../catalog/objects";
import { Instant, NextOffset, PageQuery, typedText } from "../fields";

export const DATE_PRECISIONS = [
  "second",
  "minute",
  "hour",
  "day",
  "week",
  "month",
  "quarter",
  "half_year",
  "year",
  "fiscal_year",
  "decade",
] as const;

export const DatePrecision = z.enum(DATE_PRECISIONS).meta({
  id: "DatePrecision",
  description: "How much of a date is known, read in UTC. The rest of it is a placeholder.",
});
export type DatePrecision = z.infer<typeof DatePrecision>;

/** Only such a date may get a countdown or an alert. */
export function isGoodToTheHour(precision: DatePrecision): boolean {
  return precision === "second" || precision === "minute" || precision === "hour";
}

export const PLANNED_STATUSES = ["go", "to_be_confirmed", "to_be_determined", "hold"] as const;
export const FLOWN_STATUSES = [
  "in_flight",
  "deployed",
  "success",
  "partial_failure",
  "failure",
] as const;
export const LAUNCH_STATUSES = [...PLANNED_STATUSES, ...FLOWN_STATUSES, "withdrawn"] as const;

export const LaunchStatus = z.enum(LAUNCH_STATUSES).meta({
  id: "LaunchStatus",
  description: "A withdrawn launch is no longer listed for its date, but its link still opens.",
});
export type LaunchStatus = z.infer<typeof LaunchStatus>;

export const LaunchId = z.string().regex(/^[\w-]{1,64}$/, "This is not the id of a launch.");

export const LaunchParams = z.object({ id: LaunchId });

/** Enough of a launch to show it in a row and open it. */
export const LaunchSummary = z
  .object({
    id: z.string(),
    name: z.string().describe("The mission, or its first payload."),
    date: Instant,
    precision: DatePrecision,
    status: LaunchStatus,
    vehicle: z.string(),
    site: z.string(),
    designatorPrefix: z.string().nullable().describe("Given once a launch has reached orbit."),
  })
  .meta({ id: "LaunchSummary" });
export type LaunchSummary = z.infer<typeof LaunchSummary>;

export const SiteCoordinates = z.object({
  latDeg: z.number().min(-90).max(90),
  lonDeg: z.number().min(-180).max(180),
});
export type SiteCoordinates = z.infer<typeof SiteCoordinates>;

export const Launch = z
  .object({
    ...LaunchSummary.shape,
    coordinates: SiteCoordinates.nullable().describe("Of the pad, or else of the site."),
    objectIds: z.array(z.int()).describe("Every object from the launch, decayed ones too."),
  })
  .meta({ id: "Launch" });
export type Launch = z.infer<typeof Launch>;

export const LaunchObject = z
  .object({ ...ObjectSummary.shape, intlDesignator: z.string(), decayed: z.boolean() })
  .meta({ id: "LaunchObject" });
export type LaunchObject = z.infer<typeof LaunchObject>;

export const LaunchDetail = z
  .object({
    ...Launch.shape,
    provider: z.string().nullable(),
    pad: z.string().nullable(),
    orbit: z.string().nullable(),
    description: z.string().nullable(),
    objects: z.array(LaunchObject).describe("One page of the objects, payloads first."),
    nextOffset: NextOffset,
  })
  .meta({ id: "LaunchDetail" });
export type LaunchDetail = z.infer<typeof LaunchDetail>;

export const LaunchResults = z
  .object({ launches: z.array(Launch), total: z.int(), nextOffset: NextOffset })
  .meta({ id: "LaunchResults" });
export type LaunchResults = z.infer<typeof LaunchResults>;

const Day = z.iso.date();

const TypedDay = z
  .string()
  .trim()
  .refine(
    (day) => day === "" || (Day.safeParse(day).success && day >= "1900"),
    "Write a real day, such as 2021-01-24.",
  );

export const TypedDesignator = typedText(20).refine(
  (text) => text === "" || parseDesignator(text) !== null,
  "Write a designator such as 1998-067A or 98067A, or just its year.",
);

/** A field that is left empty does not narrow the search. */
export const LaunchSearch = z
  .object({
    from: TypedDay.optional().describe("The first UTC day."),
    to: TypedDay.optional().describe("The last UTC day."),
    vehicle: typedText(80).optional(),
    site: typedText(80).optional(),
    designator: TypedDesignator.optional(),
    ...PageQuery.shape,
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    message: "The last day is before the first.",
  });
export type LaunchSearch = z.infer<typeof LaunchSearch>;
