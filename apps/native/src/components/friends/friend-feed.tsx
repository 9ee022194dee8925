import IconConfetti from "@tabler/icons-react-native/IconConfetti";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { PagedList } from "@/components/ui/paged-list";
import { useApp } from "@/hooks/use-app";
import { useNow } from "@/hooks/use-clock";
import { formatCount } from "@/lib/format";
import { friendFeedQuery } from "@/lib/friends/queries";
import { UTC_FORMAT } from "@/lib/time-format";
import type { FriendCheckIn } from "@skyglint/api/friends";
import { MINUTE_MS } from "@skyglint/astro/time";

import { Avatar } from "./avatar";
import { CheerButton } from "./cheer-button";

function FeedRow({ checkIn }: { checkIn: FriendCheckIn }): ReactNode {
  const { player, object, points } = checkIn;
  const day = UTC_FORMAT.day(Date.parse(checkIn.day), useNow(MINUTE_MS));
  return (
    <ListRow
      title={object.name}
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
