import IconX from "@tabler/icons-react-native/IconX";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { NextPass } from "@/components/passes/next-pass";
import { TrainLink } from "@/components/passes/train-row";
import { FindInSkyButton } from "@/components/sky/find-in-sky-button";
import { TimeControl } from "@/components/time/time-control";
import { Button, IconButton } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useCatalogObject, useOrbit } from "@/hooks/use-catalog";
import { useIsLive } from "@/hooks/use-clock";
import { useIsShortScreen } from "@/hooks/use-insets";
import { type CatalogObject, shortNameOf } from "@/lib/catalog/catalog";
import { explainNoOrbit, TYPE_LABELS } from "@/lib/catalog/describe-object";
import { nameOwner } from "@skyglint/api/catalog/owners";

import { FavouriteButton } from "./favourite-button";
import { OwnBadge, StaleBadge, TypeDot, ViewTimeFigures } from "./object-status";

/** A longer name is set smaller, since a second line would hide more of the scene. */
const LONG_NAME_LENGTH = 22;

interface ObjectOverviewProps {
  object: CatalogObject;
  onClose(): void;
}

function Heading({ object, onClose }: ObjectOverviewProps): ReactNode {
  const { noradId, displayName } = object;
  const name = useIsShortScreen() ? shortNameOf(object) : displayName;
  return (
    <View className="-mr-2.5 flex-row items-center">
      <Text
        variant={name.length > LONG_NAME_LENGTH ? "section" : "figure"}
        role="heading"
        numberOfLines={2}
        className="flex-1"
      >
        {name}
      </Text>
      <FavouriteButton noradId={noradId} name={displayName} />
      <IconButton icon={IconX} label="Close" colour="muted" onPress={onClose} />
    </View>
  );
}

function Description({ object }: { object: CatalogObject }): ReactNode {
  const { type, owner, elements } = object;
  const summary = useIsShortScreen() ? null : object.summary;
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
  const isShort = useIsShortScreen();
  // The time control needs room, and so does what it moves.
  const isFull = !isShort || isLive;

  return (
    <View className={isShort ? "gap-2 px-4 pb-3" : "gap-4 px-4 pb-4"}>
      <View>
        <Heading object={object} onClose={onClose} />
        {isFull && <Description object={object} />}
      </View>
      {orbit ? (
        <>
          <ViewTimeFigures orbit={orbit} />
          {isLive && <NextPass noradId={noradId} isBrief={isShort} />}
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
