import IconConfetti from "@tabler/icons-react-native/IconConfetti";
import IconFocus2 from "@tabler/icons-react-native/IconFocus2";
import { orderBy } from "es-toolkit";
import { router, Stack } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { PlayersOnly } from "@/components/account/players-only";
import { Badge } from "@/components/ui/badge";
import { EmptyState } from "@/components/ui/empty-state";
import { Hairline, ListRow } from "@/components/ui/list-row";
import { PagedList } from "@/components/ui/paged-list";
import { Text } from "@/components/ui/text";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { useOwnCheckIns, usePendingCheckIns, usePlayAction } from "@/hooks/use-game";
import { formatCount, formatDegrees, formatNumber } from "@/lib/format";
import type { CheckIn } from "@skyglint/api/game/check-ins";
import { MINUTE_MS } from "@skyglint/astro/time";

interface CheckInRowProps {
  object: { noradId: number; displayName: string };
  checkIn: Pick<CheckIn, "at" | "errorDeg" | "points"> & { bonusPoints?: number };
  badge: ReactNode;
}

function CheckInRow({ object, checkIn, badge }: CheckInRowProps): ReactNode {
  const { at, errorDeg, points, bonusPoints } = checkIn;
  const when = useTimeFormat().dayAndTime(Date.parse(at), useNow(MINUTE_MS));
  const bonus = bonusPoints ? ` · ${formatNumber(bonusPoints)} bonus` : "";
  return (
    <ListRow
      title={object.displayName}
      facts={`${when}\n${formatDegrees(errorDeg, 1)} off${bonus}`}
      trailing={
        <View className="items-end gap-1">
          <Text variant="section" aria-label={formatCount(points, "point")} className="text-glint">
            +{formatNumber(points)}
          </Text>
          {badge}
        </View>
      }
      onPress={() => router.push(`/object/${object.noradId}`)}
    />
  );
}

function History(): ReactNode {
  const query = useOwnCheckIns();
  const pending = usePendingCheckIns();
  const play = usePlayAction();
  return (
    <PagedList
      query={query}
      rowsOf={(page) => page.checkIns}
      keyOf={(checkIn) => checkIn.id}
      renderItem={({ item }) => (
        <CheckInRow
          object={item.object}
          checkIn={item}
          badge={
            item.cheers > 0 && (
              <Badge icon={IconConfetti} label={formatCount(item.cheers, "cheer")} />
            )
          }
        />
      )}
      header={orderBy(pending, [({ claim }) => claim.at], ["desc"]).map(
        ({ claim, name, points }) => (
          <Fragment key={claim.id}>
            <CheckInRow
              object={{ noradId: claim.noradId, displayName: name }}
              checkIn={{ ...claim, points }}
              badge={<Badge label="Pending" tone="warning" />}
            />
            <Hairline />
          </Fragment>
        ),
      )}
      empty={
        pending.length === 0 && (
          <EmptyState
            icon={IconFocus2}
            title="No check-ins yet"
            message="Each satellite that you catch is logged here, with its points."
            action={play}
          />
        )
      }
    />
  );
}

export function CheckInsScreen(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ title: "Your check-ins" }} />
      <PlayersOnly
        icon={IconFocus2}
        title="No check-ins yet"
        message="Sign in, and each satellite that you catch is logged here."
      >
        <History />
      </PlayersOnly>
    </>
  );
}
