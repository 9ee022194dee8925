import { FlashList } from "@shopify/flash-list";
import IconStar from "@tabler/icons-react-native/IconStar";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";

import { useKnownObject } from "@/components/detail/use-known-object";
import { ObjectRow } from "@/components/objects/object-row";
import { EmptyState } from "@/components/ui/empty-state";
import { Hairline } from "@/components/ui/hairline";
import { useCatalogObject } from "@/hooks/use-catalog";
import { useFavourites } from "@/hooks/use-favourites";
import { useScrollProps } from "@/hooks/use-scroll-props";

import { SyncNotices } from "./sync-notices";
import { useSyncOnOpen } from "./use-sync-on-open";

/** The phone's catalog holds only what is in orbit, so the server must name the rest. */
function UnlistedRow({ noradId }: { noradId: number }): ReactNode {
  const { data } = useKnownObject(noradId).query;
  return (
    <ObjectRow
      object={data ?? { noradId, name: `Object ${noradId}`, type: "unknown" }}
      facts={data?.decayedAt ? "Has re-entered" : undefined}
    />
  );
}

function FavouriteRow({ noradId }: { noradId: number }): ReactNode {
  const object = useCatalogObject(noradId);
  return object ? <ObjectRow object={object} /> : <UnlistedRow noradId={noradId} />;
}

export function FavouritesScreen(): ReactNode {
  const favourites = useFavourites();
  const scrollProps = useScrollProps(useSyncOnOpen());
  return (
    <>
      <Stack.Screen options={{ title: "Favourites" }} />
      <FlashList
        {...scrollProps}
        data={favourites}
        keyExtractor={String}
        renderItem={({ item }) => <FavouriteRow noradId={item} />}
        ItemSeparatorComponent={Hairline}
        ListHeaderComponent={<SyncNotices className="mx-4 my-2" />}
        ListEmptyComponent={
          <EmptyState
            icon={IconStar}
            title="No favourites yet"
            message="Tap the star on any object to keep it here."
            action={{ label: "Find a satellite", onPress: () => router.push("/search") }}
          />
        }
      />
    </>
  );
}
