// Apart from the client, so that the stand-in feed can share these without loading it.

import type { DatePrecision, LaunchStatus } from "@skyglint/api/events/launches";

export const STATUS_BY_ID: Record<number, LaunchStatus> = {
  1: "go",
  2: "to_be_determined",
  3: "success",
  4: "failure",
  5: "hold",
  6: "in_flight",
  7: "partial_failure",
  8: "to_be_confirmed",
  9: "deployed",
};

export const PRECISION_BY_ID: Record<number, DatePrecision> = {
  0: "second",
  1: "minute",
  2: "hour",
  3: "day", // Morning
  4: "day", // Afternoon
  5: "day",
  6: "week",
  7: "month",
  8: "quarter",
  9: "quarter",
  10: "quarter",
  11: "quarter",
  12: "half_year",
  13: "half_year",
  14: "year",
  15: "fiscal_year",
  16: "decade",
};
