import IconAt from "@tabler/icons-react-native/IconAt";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconFocus2 from "@tabler/icons-react-native/IconFocus2";
import IconLock from "@tabler/icons-react-native/IconLock";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SIGN_IN } from "@/components/account/players-only";
import { Avatar } from "@/components/friends/avatar";
import { Challenge } from "@/components/game/cabinet";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/facts";
import { SavedCopyBanner } from "@/components/ui/query-view";
import { Text } from "@/components/ui/text";
import { useMe, useSession } from "@/hooks/use-account";
import { usePlayAction } from "@/hooks/use-game";
import type { SessionUser } from "@/lib/account/session";
import { formatNumber, UNKNOWN } from "@/lib/format";

const TO_PLAY = {
  title: "Catch a satellite",
  message: "Aim your phone at one to win points and badges. A free account keeps them.",
};

const TO_SYNC = {
  title: "Make Skyglint yours",
  message: "A free account lets you follow friends and keep your favourites on every phone.",
};

export function PlayerCard({ user }: { user: SessionUser }): ReactNode {
  const me = useMe().data;
  const play = usePlayAction();
  const player = me ?? user;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar player={player} size={48} />
        <Text
          variant="figure"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="flex-1"
        >
          {player.handle}
        </Text>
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
      {play && <Challenge />}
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
      <View className="mt-3 flex-row flex-wrap gap-2">
        {play && <Button {...play} label="Try SatSpot" className="grow" />}
        <Button {...SIGN_IN} variant={play ? "secondary" : "primary"} className="grow" />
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
