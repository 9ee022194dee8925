import type { ReactNode } from "react";

import { Fact, FactGrid } from "@/components/ui/facts";
import { Section } from "@/components/ui/section";
import type { KnownObject } from "@/lib/catalog/object-detail";
import { formatNumber, UNKNOWN } from "@/lib/format";
import { UTC_FORMAT } from "@/lib/time-format";
import { nameLaunchSite } from "@skyglint/api/catalog/launch-sites";

function formatArea(areaM2: number | null): string {
  return areaM2 === null ? UNKNOWN : `${formatNumber(areaM2, areaM2 < 1 ? 4 : 1)} m²`;
}

export function CatalogSection({ object }: { object: KnownObject }): ReactNode {
  const { noradId, intlDesignator, launchDate, launchSite, rcsM2, otherNames } = object;
  return (
    <Section title="In the catalog">
      <FactGrid>
        <Fact label="Catalog number" value={String(noradId)} mono />
        <Fact label="Designator" value={intlDesignator || UNKNOWN} mono />
        <Fact
          label="Launched"
          value={launchDate ? UTC_FORMAT.date(Date.parse(launchDate)) : UNKNOWN}
        />
        <Fact label="Size on radar" value={formatArea(rcsM2)} />
        {launchSite ? (
          <Fact label="Launch site" value={nameLaunchSite(launchSite)} className="w-full" />
        ) : null}
        {otherNames.length > 0 && (
          <Fact label="Also known as" value={otherNames.join(", ")} className="w-full" />
        )}
      </FactGrid>
    </Section>
  );
}
