import IconX from "@tabler/icons-react-native/IconX";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { NextPass } from "@/components/passes/next-pass";
import { FindInSkyButton } from "@/components/sky/find-in-sky-button";
import { Button, IconButton } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useCatalogObject, useOrbit } from "@/hooks/use-catalog";
import type { CatalogObject } from "@/lib/catalog/catalog";
import { explainNoOrbit, TYPE_LABELS } from "@/lib/catalog/describe-object";
import { nameOwner } from "@skyglint/api/catalog/owners";

import { FavouriteButton } from "./favourite-button";
import { LiveFigures, StaleBadge, TypeDot } from "./object-status";

/** A longer name is set smaller, since a second line would hide more of the scene. */
const LONG_NAME_LENGTH = 22;

interface ObjectOverviewProps {
  object: CatalogObject;
  onClose(): void;
}

function Heading({ object, onClose }: ObjectOverviewProps): ReactNode {
  const { noradId, displayName, summary, type, owner, elements } = object;
  return (
    <View>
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
      <View className="flex-row items-center gap-2">
        <TypeDot type={type} />
        <Text className="font-medium">{TYPE_LABELS[type]}</Text>
        <Text variant="muted" numberOfLines={1} className="shrink">
          {nameOwner(owner)}
        </Text>
        {elements && <StaleBadge epochMs={elements.epochMs} />}
      </View>
      {summary ? <Text className="mt-2">{summary}</Text> : null}
    </View>
  );
}

function ObjectOverview({ object, onClose }: ObjectOverviewProps): ReactNode {
  const { noradId, elements } = object;
  const { orbit, status } = useOrbit(elements);

  return (
    <View className="gap-4 px-4 pb-4">
      <Heading object={object} onClose={onClose} />
      {orbit ? (
        <>
          <LiveFigures orbit={orbit} />
          <NextPass noradId={noradId} orbit={orbit} />
        </>
      ) : (
        <Text variant="muted">{explainNoOrbit({ ...object, orbitStatus: status })}</Text>
      )}
      <View className="flex-row gap-3">
        {orbit && <FindInSkyButton noradId={noradId} variant="secondary" className="flex-1 px-2" />}
        <Button
          label="Details"
          onPress={() => router.push(`/object/${noradId}`)}
          className="flex-1 px-2"
        />
      </View>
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
