import IconLink from "@tabler/icons-react-native/IconLink";
import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { LiveFigures } from "@/components/objects/live-figures";
import { NextPass } from "@/components/objects/next-pass";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { useCatalogObject } from "@/hooks/use-catalog";
import { useOpenTab } from "@/hooks/use-open-tab";
import type { KnownObject } from "@/lib/detail/known-object";
import { explainNoOrbit } from "@/lib/detail/summary";
import type { ElementSet } from "@skyglint/api/objects";
import { createOrbit } from "@skyglint/astro/orbit";

import { FindInSkyButton } from "./find-in-sky-button";

function Tracking({ elements }: { elements: ElementSet }): ReactNode {
  const openTab = useOpenTab();
  const orbit = useMemo(() => createOrbit(elements), [elements]);
  return (
    <>
      <LiveFigures orbit={orbit} />
      <Card className="mt-1">
        <NextPass noradId={elements.noradId} orbit={orbit} />
      </Card>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label="Show on the Globe"
          variant="secondary"
          onPress={() => openTab(`/?focus=${elements.noradId}`)}
          className="grow px-2"
        />
        <FindInSkyButton noradId={elements.noradId} variant="secondary" className="grow px-2" />
      </View>
    </>
  );
}

/** Where the object is now, or why that is not known. */
export function Whereabouts({ object }: { object: KnownObject }): ReactNode {
  const host = useCatalogObject(object.hostId);
  return (
    <View className="gap-3">
      {host && (
        <Banner
          icon={IconLink}
          message={`Docked to ${host.name}. In the sky they are one light.`}
          action={{ label: "Open", onPress: () => router.push(`/object/${host.noradId}`) }}
        />
      )}
      {object.elements ? (
        <Tracking elements={object.elements} />
      ) : (
        !host && <Banner message={explainNoOrbit(object)} />
      )}
    </View>
  );
}
