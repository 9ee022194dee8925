import { FlashList } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ObjectDrawing } from "@/components/drawing/object-drawing";
import { Hairline, ListRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useCatalogObject } from "@/hooks/use-catalog";
import { useScrollProps } from "@/hooks/use-insets";
import { describeFate } from "@/lib/catalog/describe-object";
import { objectQuery } from "@/lib/catalog/queries";
import type { Collection } from "@skyglint/api/game/collection";

import { BadgeShelves } from "./cabinet";
import { CollectionView } from "./collection-view";

function CaughtRow({ noradId }: { noradId: number }): ReactNode {
  const inOrbit = useCatalogObject(noradId);
  const { data } = useQuery({ ...objectQuery(useApp().api, noradId), enabled: !inOrbit });
  const object = inOrbit ?? data;
  return (
    <ListRow
      title={object?.displayName ?? `Object ${noradId}`}
      facts={data?.decayedAt ? describeFate(data) : object?.summary}
      leading={<ObjectDrawing object={object ?? { noradId, type: "unknown" }} size={44} />}
      onPress={() => router.push(`/object/${noradId}`)}
    />
  );
}

function CollectionList({ collection }: { collection: Collection }): ReactNode {
  const scrollProps = useScrollProps();
  return (
    <FlashList
      {...scrollProps}
      data={collection.noradIds}
      keyExtractor={String}
      renderItem={({ item }) => <CaughtRow noradId={item} />}
      ItemSeparatorComponent={Hairline}
      ListHeaderComponent={
        <View className="gap-6 px-4 pt-4 pb-1">
          <BadgeShelves collection={collection} />
          <SectionHeader title="Caught" />
        </View>
      }
      ListEmptyComponent={
        <Text variant="muted" className="px-4 py-2">
          Each object that you catch in SatSpot will be kept here.
        </Text>
      }
    />
  );
}

export function CollectionScreen(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ title: "Collection" }} />
      <CollectionView>{(collection) => <CollectionList collection={collection} />}</CollectionView>
    </>
  );
}
