import type { LaunchStatus } from "@skyglint/api/events/launches";

import type { StatusLook } from "./event-heading";

export const LAUNCH_STATUS_LOOKS: Record<LaunchStatus, StatusLook> = {
  go: { label: "Go for launch", tone: "good" },
  to_be_confirmed: { label: "To be confirmed", tone: "muted" },
  to_be_determined: { label: "Tentative", tone: "muted" },
  hold: { label: "On hold", tone: "warning" },
  in_flight: { label: "In flight", tone: "glint" },
  deployed: { label: "Payload deployed", tone: "good" },
  success: { label: "Success", tone: "good" },
  partial_failure: { label: "Partial failure", tone: "warning" },
  failure: { label: "Failure", tone: "danger" },
  withdrawn: { label: "No longer scheduled for this date", tone: "warning" },
};
