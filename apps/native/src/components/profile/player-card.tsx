import IconAt from "@tabler/icons-react-native/IconAt";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconFocus2 from "@tabler/icons-react-native/IconFocus2";
import IconLock from "@tabler/icons-react-native/IconLock";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SIGN_IN } from "@/components/account/players-only";
import { Avatar } from "@/components/friends/avatar";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/facts";
import { SavedCopyBanner } from "@/components/ui/query-view";
import { Text } from "@/components/ui/text";
import { useMe, useSession } from "@/hooks/use-account";
import { usePlayAction } from "@/hooks/use-game";
import type { SessionUser } from "@/lib/account/session";
import { formatCount, formatNumber, UNKNOWN } from "@/lib/format";
import { measureClimb } from "@/lib/game/milestones";

const TO_PLAY = {
  title: "Aim at satellites, win points",
  message:
    "A free account keeps what you catch. It also brings friends, alerts and your favourites on every phone.",
};

const TO_SYNC = {
  title: "Make Skyglint yours",
  message:
    "A free account lets you get alerts, follow friends and keep your favourites on every phone.",
};

function MilestoneBar({ points }: { points: number }): ReactNode {
  const climb = measureClimb(points);
  if (!climb) return null;
  const { next, fraction } = climb;
  return (
    <View className="gap-2">
      <View aria-hidden className="bg-line h-1.5 rounded-full">
        <View
          className="bg-glint h-full min-w-1.5 rounded-full"
          style={{ width: `${100 * fraction}%` }}
        />
      </View>
      <Text variant="caption">
        Each point lifts you a kilometre: {formatNumber(next.points - points)} more to reach{" "}
        {next.name}.
      </Text>
    </View>
  );
}

export function PlayerCard({ user }: { user: SessionUser }): ReactNode {
  const me = useMe().data;
  const play = usePlayAction();
  const player = me ?? user;
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <Avatar player={player} size={60} />
        <View className="flex-1">
          <Text variant="figure" role="heading" numberOfLines={1} adjustsFontSizeToFit>
            {player.handle}
          </Text>
          {play && me && (
            <Text variant="muted">{formatCount(me.checkInsLeftToday, "check-in")} left today</Text>
          )}
        </View>
      </View>
      <View className="flex-row gap-3">
        <Figure label="Points" value={formatNumber(me?.points)} className="flex-1" />
        <Figure
          label="Rank"
          value={me?.rank ? `#${formatNumber(me.rank)}` : UNKNOWN}
          className="flex-1"
        />
        <Figure label="This week" value={formatNumber(me?.weeklyPoints)} className="flex-1" />
      </View>
      {play && me && <MilestoneBar points={me.points} />}
      {play && <Button {...play} icon={IconFocus2} />}
    </Card>
  );
}

export function GuestCard(): ReactNode {
  const play = usePlayAction();
  const { title, message } = play ? TO_PLAY : TO_SYNC;
  return (
    <Card className="gap-1">
      <Text variant="section" role="heading">
        {title}
      </Text>
      <Text variant="muted">{message}</Text>
      <View className="mt-3 flex-row gap-2">
        {play && (
          <Button {...play} label="Try SatSpot" variant="secondary" className="flex-1 px-3" />
        )}
        <Button {...SIGN_IN} className="flex-1 px-3" />
      </View>
    </Card>
  );
}

/** The most pressing thing that a player should know about their account, if there is one. */
export function SessionNotice(): ReactNode {
  const { status } = useSession();
  const query = useMe();

  if (status === "expired") {
    return (
      <Banner
        icon={IconLock}
        tone="warning"
        message="Your session has ended. Sign in again to carry on."
        action={SIGN_IN}
      />
    );
  }
  if (query.isLoadingError) {
    return (
      <Banner
        icon={IconCloudOff}
        tone="warning"
        message="Your points did not load."
        action={{ label: "Retry", onPress: query.refetch }}
      />
    );
  }
  if (query.isSuccess && !query.data.handleChosen) {
    return (
      <Banner
        icon={IconAt}
        tone="glint"
        message="We made up your handle. Pick one that friends will know."
        action={{ label: "Choose", onPress: () => router.push("/profile/handle") }}
      />
    );
  }
  return query.data && <SavedCopyBanner query={query} />;
}
