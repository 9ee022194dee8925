import IconX from "@tabler/icons-react-native/IconX";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { NextPass } from "@/components/passes/next-pass";
import { TrainLink } from "@/components/passes/train-row";
import { FindInSkyButton } from "@/components/sky/find-in-sky-button";
import { TimeControl } from "@/components/time/time-control";
import { Button, IconButton } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useCatalogObject, useOrbit } from "@/hooks/use-catalog";
import { useIsLive } from "@/hooks/use-clock";
import type { CatalogObject } from "@/lib/catalog/catalog";
import { explainNoOrbit, TYPE_LABELS } from "@/lib/catalog/describe-object";
import { nameOwner } from "@skyglint/api/catalog/owners";

import { FavouriteButton } from "./favourite-button";
import { OwnBadge, StaleBadge, TypeDot, ViewTimeFigures } from "./object-status";

/** A longer name is set smaller, since a second line would hide more of the scene. */
const LONG_NAME_LENGTH = 22;

/** On a shorter screen, the whole sheet with the time control would hide what the control moves. */
const MIN_FULL_HEIGHT = 700;

interface ObjectOverviewProps {
  object: CatalogObject;
  onClose(): void;
}

function Heading({ object, onClose }: ObjectOverviewProps): ReactNode {
  const { noradId, displayName } = object;
  return (
    <View className="-mr-2.5 flex-row items-center">
      <Text
        variant={displayName.length > LONG_NAME_LENGTH ? "section" : "figure"}
        role="heading"
        numberOfLines={2}
        className="flex-1"
      >
        {displayName}
      </Text>
      <FavouriteButton noradId={noradId} name={displayName} />
      <IconButton icon={IconX} label="Close" colour="muted" onPress={onClose} />
    </View>
  );
}

function Description({ object }: { object: CatalogObject }): ReactNode {
  const { summary, type, owner, elements } = object;
  return (
    <View>
      <View className="flex-row items-center gap-2">
        <TypeDot type={type} />
        <Text className="font-medium">{TYPE_LABELS[type]}</Text>
        <Text variant="muted" numberOfLines={1} className="shrink">
          {nameOwner(owner)}
        </Text>
        <OwnBadge noradId={object.noradId} />
        {elements && <StaleBadge epochMs={elements.epochMs} />}
      </View>
      <TrainLink
        noradId={object.noradId}
        fallback={summary ? <Text className="mt-2">{summary}</Text> : null}
      />
    </View>
  );
}

function ObjectOverview({ object, onClose }: ObjectOverviewProps): ReactNode {
  const { noradId, elements } = object;
  const { orbit, status } = useOrbit(elements);
  const isLive = useIsLive();
  const isFull = useWindowDimensions().height >= MIN_FULL_HEIGHT || isLive;

  return (
    <View className={isFull ? "gap-4 px-4 pb-4" : "gap-2 px-4 pb-3"}>
      <View>
        <Heading object={object} onClose={onClose} />
        {isFull && <Description object={object} />}
      </View>
      {orbit ? (
        <>
          <ViewTimeFigures orbit={orbit} />
          {isLive && <NextPass noradId={noradId} />}
        </>
      ) : (
        <Text variant="muted">{explainNoOrbit({ ...object, orbitStatus: status })}</Text>
      )}
      <TimeControl />
      {isFull && (
        <View className="flex-row gap-3">
          {orbit && (
            <FindInSkyButton
              keepsTime
              noradId={noradId}
              variant="secondary"
              className="flex-1 px-2"
            />
          )}
          <Button
            label="Details"
            onPress={() => router.push(`/object/${noradId}`)}
            className="flex-1 px-2"
          />
        </View>
      )}
    </View>
  );
}

interface ObjectSheetProps {
  noradId: number | null;
  onClose(): void;
}

/** Put it last in a view that fills the screen. What lies above it can still be touched. */
export function ObjectSheet({ noradId, onClose }: ObjectSheetProps): ReactNode {
  const object = useCatalogObject(noradId);
  if (!object) return null;
  return (
    <Sheet name={object.displayName} onClose={onClose}>
      <ObjectOverview object={object} onClose={onClose} />
    </Sheet>
  );
}
