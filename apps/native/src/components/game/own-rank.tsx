import IconTrophy from "@tabler/icons-react-native/IconTrophy";
import { minBy } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SIGN_IN } from "@/components/account/players-only";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useSession } from "@/hooks/use-account";
import { usePlayAction } from "@/hooks/use-game";
import { formatCount, formatNumber } from "@/lib/format";
import type { Leaderboard, LeaderboardEntry } from "@skyglint/api/game/leaderboards";

function describeChase(me: LeaderboardEntry, entries: LeaderboardEntry[]): string | null {
  if (me.rank === 1) return me.points > 0 ? "Nobody is ahead of you" : null;
  // Until the pages reach the player's own score, the nearest rival may not be among them.
  if (!entries.some(({ points }) => points <= me.points)) return null;
  const ahead = entries.filter(({ points }) => points > me.points);
  const rival = minBy(ahead, ({ points }) => points);
  return rival ? `${formatNumber(rival.points - me.points)} behind ${rival.handle}` : null;
}

export function OwnRank({ pages }: { pages: Leaderboard[] }): ReactNode {
  const { status } = useSession();
  const play = usePlayAction();
  const me = pages[0]?.me;

  if (!me && !play) return null;
  if (status !== "signed-in") {
    return (
      <Banner icon={IconTrophy} tone="glint" message="Take your place here." action={SIGN_IN} />
    );
  }
  if (!me) {
    return (
      <Banner
        icon={IconTrophy}
        tone="glint"
        message="One check-in puts you on this board."
        action={play}
      />
    );
  }

  const points = formatCount(me.points, "point");
  const chase = describeChase(
    me,
    pages.flatMap(({ entries }) => entries),
  );
  return (
    <Card
      accessible
      aria-label={[`Your rank: ${me.rank}`, points, chase].filter(Boolean).join(", ")}
      className="border-glint/30 bg-raised flex-row items-center gap-4 py-2.5"
    >
      <Text variant="figure" className="text-glint">
        #{formatNumber(me.rank)}
      </Text>
      <View className="flex-1">
        <Text variant="row" className="font-medium">
          You have {points}
        </Text>
        {chase && (
          <Text variant="muted" numberOfLines={1}>
            {chase}
          </Text>
        )}
      </View>
    </Card>
  );
}
