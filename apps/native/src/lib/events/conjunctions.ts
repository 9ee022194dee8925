import { formatNumber, formatRelative, UNKNOWN } from "@/lib/format";
import type { Conjunction } from "@skyglint/api/events/conjunctions";

const MAX_ODDS = 1e9;

/** A saved copy may still call an approach upcoming after its time. */
export function conjunctionStatusAt(
  { status, tca }: Conjunction,
  nowMs: number,
): Conjunction["status"] {
  return status === "upcoming" && Date.parse(tca) <= nowMs ? "past" : status;
}

export function describeConjunction(conjunction: Conjunction, nowMs: number): string {
  const pair = `${conjunction.primary.displayName} and ${conjunction.secondary.displayName}`;
  const when = formatRelative(Date.parse(conjunction.tca), nowMs);
  switch (conjunctionStatusAt(conjunction, nowMs)) {
    case "upcoming":
      return `${pair} are expected to pass each other ${when}.`;
    case "past":
      return `This approach is over. ${pair} were due to pass each other ${when}.`;
    case "withdrawn":
      return `Newer orbits no longer bring ${pair} this close.`;
  }
}

/** "1 in 8,300", to the two digits that such a bound deserves. */
export function formatWorstCase(probability: number | null): string {
  if (probability === null) return UNKNOWN;
  const odds = 1 / probability;
  // The bound reaches 1 whenever the miss is no wider than the objects, however unlikely a hit is.
  if (odds < 2) return "No useful estimate";
  if (odds > MAX_ODDS) return "Under 1 in a billion";
  return `1 in ${formatNumber(Number(odds.toPrecision(2)))}`;
}
