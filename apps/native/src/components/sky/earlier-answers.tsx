import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import IconPlayerPlayFilled from "@tabler/icons-react-native/IconPlayerPlayFilled";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow, RowGroup } from "@/components/ui/list-row";
import { Skeleton, SkeletonBlock } from "@/components/ui/loading";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTimeFormat } from "@/hooks/use-clock";
import { useOpenTab } from "@/hooks/use-navigation";
import { useHasMotion } from "@/hooks/use-sky";
import { useSlicedWork } from "@/hooks/use-sliced-work";
import type { Catalog } from "@/lib/catalog/catalog";
import {
  describeMatch,
  isDaylight,
  type Match,
  matchObservation,
  type Observation,
} from "@/lib/sky/earlier";
import { SECOND_MS } from "@skyglint/astro/time";

/** A replay starts this long before the light gets to where it was seen. */
const LEAD_MS = 20 * SECOND_MS;
const NO_MATCH = "Nothing fits";

function explainNoMatch(observation: Observation): string {
  if (isDaylight(observation.observer, observation)) {
    return "The Sun was up, so the sky was too bright for satellites. Try another time.";
  }
  return observation.isLine
    ? "No train of satellites that Skyglint knows could be seen there and then. Try another time or direction."
    : "No satellite was bright enough there and then. A light that blinked was an aircraft, and one that was gone in a second was a meteor.";
}

function openDetail({ noradId, isTrain }: Match): void {
  router.push(isTrain ? `/train/${noradId}` : `/object/${noradId}`);
}

function Matches({ best, others }: { best: Match; others: Match[] }): ReactNode {
  const times = useTimeFormat();
  const openTab = useOpenTab();
  const hasMotion = useHasMotion();

  function replay({ noradId, best: { timeMs } }: Match): void {
    const params = { at: timeMs - LEAD_MS, speed: 1 };
    if (hasMotion) openTab({ pathname: "/sky", params: { find: noradId, ...params } });
    else openTab({ pathname: "/", params: { focus: noradId, ...params } });
  }

  return (
    <RowGroup>
      <View>
        <Pressable
          role="button"
          onPress={() => openDetail(best)}
          className="active:bg-raised flex-row items-center gap-3 p-4"
        >
          <View className="flex-1 gap-1">
            <Text variant="caption" className="font-medium tracking-wider uppercase">
              It was probably
            </Text>
            <Text variant="figure">{best.name}</Text>
            <Text>{describeMatch(best, times)}.</Text>
            <Text variant="muted">{best.summary}</Text>
          </View>
          <Icon icon={IconChevronRight} size={16} colour="muted" />
        </Pressable>
        <Button
          label={hasMotion ? "Replay in the Sky" : "Replay on the Globe"}
          icon={IconPlayerPlayFilled}
          onPress={() => replay(best)}
          className="mx-4 mb-4"
        />
      </View>
      {others.map((match) => (
        <ListRow
          key={match.noradId}
          title={`or ${match.name}`}
          facts={describeMatch(match, times)}
          onPress={() => openDetail(match)}
          actions={
            <IconButton
              icon={IconPlayerPlayFilled}
              label={`Replay ${match.name}`}
              colour="muted"
              onPress={() => replay(match)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

export function EarlierAnswers({
  catalog,
  observation,
}: {
  catalog: Catalog;
  observation: Observation;
}): ReactNode {
  const { result: matches } = useSlicedWork(matchObservation, [catalog, observation]);
  const [best, ...others] = matches ?? [];
  useAnnouncement(matches && (best ? `It was probably ${best.name}` : NO_MATCH));

  if (!matches) {
    return (
      <Skeleton>
        <SkeletonBlock className="h-44 rounded-xl" />
      </Skeleton>
    );
  }
  if (best) return <Matches best={best} others={others} />;
  return (
    <Card className="gap-1">
      <Text variant="figure" role="heading">
        {NO_MATCH}
      </Text>
      <Text variant="muted">{explainNoMatch(observation)}</Text>
    </Card>
  );
}
