import IconFocus2 from "@tabler/icons-react-native/IconFocus2";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TypeDot } from "@/components/catalog/object-status";
import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useApp } from "@/hooks/use-app";
import { useIsLive, useTimeFormat, useViewTime } from "@/hooks/use-clock";
import { haptics } from "@/lib/haptics";
import { createIdentifyQuery } from "@/lib/sky/identify";
import type { Sky } from "@/lib/sky/sky";
import { catchUpSky } from "@/lib/sky/snapshot";
import { describeTrackedObject, type TrackedObject } from "@/lib/sky/tracked-object";
import { awaitSlices } from "@/lib/slices";

function TrackedObjectCard({ tracked }: { tracked: TrackedObject }): ReactNode {
  const { selection, skyMode } = useApp();
  const { displayName, type } = tracked;
  return (
    <Card className="border-line p-0">
      <ListRow
        title={displayName}
        facts={describeTrackedObject(tracked, useTimeFormat(), useViewTime())}
        leading={<TypeDot type={type} />}
        onPress={() => skyMode.enter({ name: "sheet" })}
        actions={
          <IconButton
            icon={IconX}
            label={`Stop following ${displayName}`}
            colour="muted"
            onPress={() => selection.setState({ noradId: null })}
          />
        }
      />
    </Card>
  );
}

export function LookControls({
  sky,
  tracked,
}: {
  sky: Sky;
  tracked: TrackedObject | null;
}): ReactNode {
  const { clock, pointing, skyMode } = useApp();
  const isLive = useIsLive();

  async function identify(): Promise<void> {
    haptics.tap();
    const { axes } = pointing.getState();
    if (!axes) return;
    // A sky that is still filling would lack the answer.
    await awaitSlices(catchUpSky(sky, clock.nowMs));
    skyMode.enter({
      name: "identify",
      query: createIdentifyQuery(sky, axes.forward, clock.nowMs()),
    });
  }

  return (
    <>
      {tracked && <TrackedObjectCard tracked={tracked} />}
      {/* Both need the real sky, and the time control takes their place. */}
      {isLive && (
        <View className="flex-row gap-2">
          <Button
            label="SatSpot"
            variant="secondary"
            icon={IconFocus2}
            onPress={() => skyMode.enter({ name: "spot", noradId: null })}
            className="px-3"
          />
          <Button label="What’s that light?" onPress={identify} className="flex-1 px-3" />
        </View>
      )}
    </>
  );
}
