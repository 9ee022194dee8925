import IconWorld from "@tabler/icons-react-native/IconWorld";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Horizon } from "@/components/drawing/horizon";
import { RelatedNews } from "@/components/news/related-news";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Fact, FactGrid } from "@/components/ui/facts";
import { Text } from "@/components/ui/text";
import { useSetting } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useTimeFormat } from "@/hooks/use-clock";
import { useOpenTab } from "@/hooks/use-navigation";
import { findRows, hasOrbit } from "@/lib/catalog/catalog";
import { formatLaunchDate, isFirm } from "@/lib/events/launches";
import { UTC_FORMAT } from "@/lib/time-format";
import { isGoodToTheHour, type LaunchDetail } from "@skyglint/api/events/launches";

import { Countdown } from "./countdown";
import { EventHeading, findStatusLook } from "./event-heading";
import { LAUNCH_STATUS_LOOKS } from "./launch-status";

function GlobeButton({ launch }: { launch: LaunchDetail }): ReactNode {
  const catalog = useCatalog();
  const openTab = useOpenTab();
  const hasDots =
    catalog && findRows(catalog, launch.objectIds).some((row) => hasOrbit(catalog, row));
  if (!hasDots) return null;
  return (
    <Button
      label="Show on the Globe"
      icon={IconWorld}
      onPress={() =>
        openTab(`/?launch=${launch.designatorPrefix}&objects=${launch.objectIds.join()}`)
      }
    />
  );
}

function Facts({ launch }: { launch: LaunchDetail }): ReactNode {
  const { vehicle, provider, site, pad, orbit, designatorPrefix } = launch;
  const isTimeLocal = !useSetting("utcTimes") && isGoodToTheHour(launch.precision);
  return (
    <FactGrid>
      <Fact label="Vehicle" value={vehicle} />
      {designatorPrefix !== null && <Fact label="Designator" value={designatorPrefix} mono />}
      {orbit !== null && <Fact label="Bound for" value={orbit} />}
      {provider !== null && <Fact label="Launch provider" value={provider} className="w-full" />}
      <Fact label="Site" value={pad ? `${site} (${pad})` : site} className="w-full" />
      {isTimeLocal && (
        <Fact label="Time in UTC" value={formatLaunchDate(launch, UTC_FORMAT)} className="w-full" />
      )}
    </FactGrid>
  );
}

export function LaunchOverview({ launch }: { launch: LaunchDetail }): ReactNode {
  const format = useTimeFormat();
  return (
    <>
      <EventHeading
        status={findStatusLook(LAUNCH_STATUS_LOOKS, launch.status)}
        title={launch.name}
        summary={formatLaunchDate(launch, format)}
      />
      {isFirm(launch) && (
        <Card className="p-0">
          <View className="px-4 pt-4">
            <Text variant="caption">Countdown to liftoff</Text>
            <Countdown date={launch.date} variant="figure" />
          </View>
          <Horizon trail="ascent" />
        </Card>
      )}
      {launch.description !== null && <Text variant="row">{launch.description}</Text>}
      <View className="gap-3">
        <Facts launch={launch} />
        <GlobeButton launch={launch} />
      </View>
      <RelatedNews launchId={launch.id} />
    </>
  );
}
