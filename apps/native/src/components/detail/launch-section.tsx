import IconRocket from "@tabler/icons-react-native/IconRocket";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { ObjectRow } from "@/components/catalog/object-row";
import { RowGroup } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { SettingsRow, SettingsSection } from "@/components/ui/settings";
import { useApp } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { findCachedLaunchObjects, type ObjectDetail } from "@/lib/catalog/object-detail";
import { launchQuery } from "@/lib/events/queries";
import { formatCount } from "@/lib/format";
import { UTC_FORMAT } from "@/lib/time-format";
import type { LaunchObject } from "@skyglint/api/events/launches";

const TITLE = "On the same launch";
const MAX_OBJECTS = 5;

function renderObject(object: LaunchObject): ReactNode {
  return (
    <ObjectRow
      key={object.noradId}
      object={object}
      facts={object.decayed ? "Came down" : undefined}
    />
  );
}

function CachedLaunch({ object }: { object: ObjectDetail }): ReactNode {
  const catalog = useCatalog();
  const others = catalog ? findCachedLaunchObjects(catalog, object, MAX_OBJECTS) : [];
  if (others.length === 0) return null;
  return (
    <Section title={TITLE}>
      <SettingsSection footnote="From the saved catalog. The whole launch needs a connection.">
        {others.map(renderObject)}
      </SettingsSection>
    </Section>
  );
}

function FetchedLaunch({
  object,
  launchId,
}: {
  object: ObjectDetail;
  launchId: string;
}): ReactNode {
  const { data, isError } = useInfiniteQuery(launchQuery(useApp(), launchId));
  const launch = data?.pages[0];
  if (!launch) return isError && <CachedLaunch object={object} />;

  const others = launch.objects.filter(({ noradId }) => noradId !== object.noradId);
  return (
    <Section title={others.length > 0 ? TITLE : "Launch"}>
      <RowGroup>
        <SettingsRow
          icon={IconRocket}
          label={launch.vehicle}
          description={`${UTC_FORMAT.date(Date.parse(launch.date))} · ${formatCount(launch.objectIds.length, "object")}`}
          onPress={() => router.push(`/launch/${launch.id}`)}
        />
        {others.slice(0, MAX_OBJECTS).map(renderObject)}
      </RowGroup>
    </Section>
  );
}

interface LaunchSectionProps {
  object: ObjectDetail;
  /** The server could not say which launch it was. */
  hasFailed: boolean;
}

export function LaunchSection({ object, hasFailed }: LaunchSectionProps): ReactNode {
  if (object.launchId) return <FetchedLaunch object={object} launchId={object.launchId} />;
  return hasFailed && <CachedLaunch object={object} />;
}
