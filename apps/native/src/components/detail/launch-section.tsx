import IconRocket from "@tabler/icons-react-native/IconRocket";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";

import { ObjectRow } from "@/components/catalog/object-row";
import { RowGroup } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { SettingsRow, SettingsSection } from "@/components/ui/settings";
import { useApp } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { findCachedMates, type KnownObject } from "@/lib/catalog/object-detail";
import { launchQuery } from "@/lib/events/queries";
import { formatCount } from "@/lib/format";
import { UTC_FORMAT } from "@/lib/time-format";
import type { LaunchObject } from "@skyglint/api/events/launches";

const TITLE = "On the same launch";
const MOST_MATES = 5;

function renderMate(mate: LaunchObject): ReactNode {
  return (
    <ObjectRow key={mate.noradId} object={mate} facts={mate.decayed ? "Decayed" : undefined} />
  );
}

function CachedMates({ object }: { object: KnownObject }): ReactNode {
  const catalog = useCatalog();
  const mates = useMemo(
    () => (catalog ? findCachedMates(catalog, object, MOST_MATES) : []),
    [catalog, object],
  );
  if (mates.length === 0) return null;
  return (
    <Section title={TITLE}>
      <SettingsSection footnote="From the saved catalog. The whole launch needs a connection.">
        {mates.map(renderMate)}
      </SettingsSection>
    </Section>
  );
}

function TrueLaunch({ object, launchId }: { object: KnownObject; launchId: string }): ReactNode {
  const { data, isError } = useInfiniteQuery(launchQuery(useApp(), launchId));
  const launch = data?.pages[0];
  if (!launch) return isError && <CachedMates object={object} />;

  const mates = launch.objects.filter(({ noradId }) => noradId !== object.noradId);
  return (
    <Section title={mates.length > 0 ? TITLE : "Launch"}>
      <RowGroup>
        <SettingsRow
          icon={IconRocket}
          label={launch.vehicle}
          description={`${UTC_FORMAT.date(Date.parse(launch.date))} · ${formatCount(launch.objectIds.length, "object")}`}
          onPress={() => router.push(`/launch/${launch.id}`)}
        />
        {mates.slice(0, MOST_MATES).map(renderMate)}
      </RowGroup>
    </Section>
  );
}

interface LaunchSectionProps {
  object: KnownObject;
  /** The server could not say which launch it was. */
  hasFailed: boolean;
}

export function LaunchSection({ object, hasFailed }: LaunchSectionProps): ReactNode {
  if (object.launchId) return <TrueLaunch object={object} launchId={object.launchId} />;
  return hasFailed && <CachedMates object={object} />;
}
