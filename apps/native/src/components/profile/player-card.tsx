import IconFocus2 from "@tabler/icons-react-native/IconFocus2";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/friends/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/facts";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/use-account";
import { usePlayAction } from "@/hooks/use-game";
import type { SessionUser } from "@/lib/account/session";
import { formatCount, formatNumber, UNKNOWN } from "@/lib/format";

import { ClimbBar } from "./climb-bar";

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
      {play && me && <ClimbBar points={me.points} />}
      {play && <Button {...play} icon={IconFocus2} />}
    </Card>
  );
}
