import IconConfetti from "@tabler/icons-react-native/IconConfetti";
import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { PagedList } from "@/components/ui/paged-list";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useNow } from "@/hooks/use-clock";
import { isRefusal, unwrap } from "@/lib/api-error";
import { twMerge } from "@/lib/classes";
import { formatCount, formatNumber } from "@/lib/format";
import {
  friendFeedQuery,
  invalidateFriendFeed,
  setCachedCheer,
  withCheer,
} from "@/lib/friends/queries";
import { haptics } from "@/lib/haptics";
import { UTC_FORMAT } from "@/lib/time-format";
import { toast } from "@/lib/toast";
import type { FriendCheckIn } from "@skyglint/api/friends";
import { MINUTE_MS } from "@skyglint/astro/time";

import { Avatar } from "./avatar";

function CheerButton({ checkIn }: { checkIn: FriendCheckIn }): ReactNode {
  const { api, queryClient } = useApp();
  const { mutate, isPending, variables } = useMutation({
    // Quick taps reach the server in their order.
    scope: { id: `cheer ${checkIn.id}` },
    mutationFn(isCheering: boolean) {
      const path = "/orbit/cheers/{checkInId}";
      const params = { path: { checkInId: checkIn.id } };
      return unwrap(isCheering ? api.PUT(path, { params }) : api.DELETE(path, { params }));
    },
    onSuccess(_, isCheering) {
      setCachedCheer(queryClient, checkIn.id, isCheering);
      void invalidateFriendFeed(queryClient);
    },
    onError(error) {
      toast.error("That did not go through");
      if (isRefusal(error, "not_found")) void invalidateFriendFeed(queryClient);
    },
  });

  // An optimistic update: the tap shows before the server has answered.
  const { cheered, cheers } = isPending ? withCheer(checkIn, variables) : checkIn;

  return (
    <Pressable
      role="button"
      aria-label={`Cheer ${checkIn.player.handle} for ${checkIn.object.displayName}, ${formatCount(cheers, "cheer")}`}
      aria-selected={cheered}
      onPress={() => {
        haptics.tap();
        mutate(!cheered);
      }}
      className="min-h-14 min-w-14 items-center justify-center gap-0.5 active:opacity-60"
    >
      <View className={twMerge("rounded-full p-1.5", cheered ? "bg-glint" : "bg-raised")}>
        <Icon icon={IconConfetti} colour={cheered ? "on-glint" : "muted"} />
      </View>
      <Text variant="caption">{cheers > 0 ? formatNumber(cheers) : "Cheer"}</Text>
    </Pressable>
  );
}

function FeedRow({ checkIn }: { checkIn: FriendCheckIn }): ReactNode {
  const { player, object, points } = checkIn;
  const day = UTC_FORMAT.day(Date.parse(checkIn.day), useNow(MINUTE_MS));
  return (
    <ListRow
      title={object.displayName}
      facts={`${player.handle}\n${formatCount(points, "point")} · ${day}`}
      leading={<Avatar player={player} />}
      actions={<CheerButton key={checkIn.id} checkIn={checkIn} />}
      onPress={() => router.push(`/object/${object.noradId}`)}
    />
  );
}

export function FriendFeed(): ReactNode {
  const { api } = useApp();
  const query = useInfiniteQuery(friendFeedQuery(api));
  return (
    <PagedList
      query={query}
      rowsOf={(page) => page.checkIns}
      keyOf={(checkIn) => checkIn.id}
      renderItem={({ item }) => <FeedRow checkIn={item} />}
      empty={
        <EmptyState
          icon={IconConfetti}
          title="Nothing to cheer yet"
          message="Your friends’ check-ins of the past week will show here."
        />
      }
    />
  );
}
