import { FlashList } from "@shopify/flash-list";
import IconStar from "@tabler/icons-react-native/IconStar";
import { useQuery } from "@tanstack/react-query";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";

import { ObjectRow } from "@/components/catalog/object-row";
import { EmptyState } from "@/components/ui/empty-state";
import { Hairline } from "@/components/ui/list-row";
import { useFavourites } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { useCatalogObject } from "@/hooks/use-catalog";
import { useScrollProps } from "@/hooks/use-insets";
import { objectQuery } from "@/lib/catalog/queries";

import { SyncNotices, useSyncOnOpen } from "./sync-status";

function FavouriteRow({ noradId }: { noradId: number }): ReactNode {
  const { api } = useApp();
  const inOrbit = useCatalogObject(noradId);
  // The phone's catalog holds only what is in orbit, so the server must name the rest.
  const { data } = useQuery({ ...objectQuery(api, noradId), enabled: !inOrbit });
  return (
    <ObjectRow
      object={inOrbit ?? data ?? { noradId, displayName: `Object ${noradId}`, type: "unknown" }}
      facts={data?.decayedAt ? "Has re-entered" : undefined}
    />
  );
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
