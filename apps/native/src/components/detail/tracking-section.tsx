import IconLink from "@tabler/icons-react-native/IconLink";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { LiveFigures } from "@/components/catalog/object-status";
import { NextPass } from "@/components/passes/next-pass";
import { FindInSkyButton } from "@/components/sky/find-in-sky-button";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { useCatalogObject } from "@/hooks/use-catalog";
import { useOpenTab } from "@/hooks/use-navigation";
import { shortNameOf } from "@/lib/catalog/catalog";
import { explainNoOrbit } from "@/lib/catalog/describe-object";
import type { ObjectDetail } from "@/lib/catalog/object-detail";
import type { Orbit } from "@skyglint/astro/orbit/orbit";

function Tracking({ noradId, orbit }: { noradId: number; orbit: Orbit }): ReactNode {
  const openTab = useOpenTab();
  return (
    <>
      <LiveFigures orbit={orbit} />
      <Card className="mt-1">
        <NextPass noradId={noradId} />
      </Card>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label="Show on the Globe"
          variant="secondary"
          onPress={() => openTab(`/?focus=${noradId}&at=now`)}
          className="grow px-2"
        />
        <FindInSkyButton noradId={noradId} variant="secondary" className="grow px-2" />
      </View>
    </>
  );
}

interface TrackingSectionProps {
  object: ObjectDetail;
  orbit: Orbit | null;
}

/** Where the object is now, or why that is not known. */
export function TrackingSection({ object, orbit }: TrackingSectionProps): ReactNode {
  const host = useCatalogObject(object.hostId);
  return (
    <View className="gap-3">
      {host && (
        <Banner
          icon={IconLink}
          message={`Docked to ${shortNameOf(host)}. In the sky they are one light.`}
          action={{ label: "Open", onPress: () => router.push(`/object/${host.noradId}`) }}
        />
      )}
      {orbit ? (
        <Tracking noradId={object.noradId} orbit={orbit} />
      ) : (
        !host && <Banner message={explainNoOrbit(object)} />
      )}
    </View>
  );
}
