import { z } from "zod";

export const TRANSMITTER_STATUSES = ["active", "inactive", "invalid"] as const;

const Frequency = z
  .int()
  .nullable()
  .describe("The frequency with any measured drift, or the lower edge of a band.");
const UpperEdge = z.int().nullable().describe("The upper edge, if the link is a band.");

export const Transmitter = z
  .object({
    id: z.string(),
    noradId: z.int(),
    description: z.string().describe("Access tones are given only here."),
    downlinkHz: Frequency,
    downlinkHighHz: UpperEdge,
    uplinkHz: Frequency,
    uplinkHighHz: UpperEdge,
    mode: z.string().nullable(),
    uplinkMode: z.string().nullable(),
    invert: z.boolean().describe("Whether the bottom of the uplink comes down at the top."),
    baud: z.number().nullable(),
    status: z.enum(TRANSMITTER_STATUSES),
  })
  .meta({ id: "Transmitter" });
export type Transmitter = z.infer<typeof Transmitter>;

export const TransmitterList = z
  .object({ transmitters: z.array(Transmitter).describe("Active ones first, then by frequency.") })
  .meta({ id: "TransmitterList" });

/** For a satellite that has come down, whose transmitters SatNOGS can list as active for years. */
export function markInactive(transmitter: Transmitter): Transmitter {
  return transmitter.status === "active" ? { ...transmitter, status: "inactive" } : transmitter;
}
