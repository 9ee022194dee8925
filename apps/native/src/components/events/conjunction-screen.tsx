import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { ObjectRow } from "@/components/catalog/object-row";
import { Fact, FactGrid } from "@/components/ui/facts";
import { SavedCopyBanner } from "@/components/ui/query-failure";
import { QueryView } from "@/components/ui/query-view";
import { RowGroup } from "@/components/ui/row-group";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { describeConjunction, formatWorstCase, judgeConjunction } from "@/lib/events/conjunctions";
import { conjunctionQuery } from "@/lib/events/queries";
import { formatDistance, formatSpeed } from "@/lib/format";
import type { Conjunction } from "@skyglint/api/events/conjunctions";

import { EventHeading, findStatusLook, type StatusLook } from "./event-heading";
import { MeetingPlace } from "./meeting-place";

const STATUSES: Record<Conjunction["status"], StatusLook> = {
  upcoming: { label: "Predicted", tone: "glint" },
  past: { label: "Past", tone: "muted" },
  withdrawn: { label: "Withdrawn", tone: "muted" },
};

function Heading({ conjunction }: { conjunction: Conjunction }): ReactNode {
  const nowMs = useNow();
  const status = judgeConjunction(conjunction, nowMs);
  return (
    <EventHeading
      status={findStatusLook(STATUSES, status)}
      title={
        status === "withdrawn"
          ? "No longer predicted"
          : `${formatDistance(conjunction.missKm)} apart`
      }
      summary={describeConjunction(conjunction, nowMs)}
    />
  );
}

function Figures({ conjunction }: { conjunction: Conjunction }): ReactNode {
  const format = useTimeFormat();
  const tcaMs = Date.parse(conjunction.tca);
  return (
    <FactGrid>
      <Fact
        label="Closest approach"
        value={`${format.date(tcaMs)}, ${format.exactTime(tcaMs)}`}
        className="w-full"
      />
      <Fact label="Miss distance" value={formatDistance(conjunction.missKm)} />
      <Fact label="Relative speed" value={formatSpeed(conjunction.relativeSpeedKmS)} />
      <Fact
        label="Worst-case probability"
        value={formatWorstCase(conjunction.probability)}
        className="w-full"
      />
    </FactGrid>
  );
}

export function ConjunctionScreen({ id }: { id: string }): ReactNode {
  const query = useQuery(conjunctionQuery(useApp(), id));
  return (
    <QueryView query={query}>
      {(conjunction) => (
        <ScrollScreen onRefresh={query.refetch}>
          <SavedCopyBanner query={query} />
          <Heading conjunction={conjunction} />
          <RowGroup>
            <ObjectRow object={conjunction.primary} />
            <ObjectRow object={conjunction.secondary} />
          </RowGroup>
          {conjunction.status !== "withdrawn" && <MeetingPlace conjunction={conjunction} />}
          <Section
            title={conjunction.status === "withdrawn" ? "The last prediction" : "The prediction"}
          >
            <Figures conjunction={conjunction} />
            <Text variant="muted">
              The worst case is a ceiling, not the chance of a collision, which is usually far
              smaller. Thousands of approaches like this pass without incident every week.
            </Text>
          </Section>
          <Text variant="caption">Predicted by CelesTrak’s SOCRATES from public orbits.</Text>
        </ScrollScreen>
      )}
    </QueryView>
  );
}
