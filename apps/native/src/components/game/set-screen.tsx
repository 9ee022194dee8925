import IconCircleCheckFilled from "@tabler/icons-react-native/IconCircleCheckFilled";
import IconCircleDashed from "@tabler/icons-react-native/IconCircleDashed";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import { compact, without } from "es-toolkit";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Icon } from "@/components/ui/icon";
import { ListRow, RowGroup } from "@/components/ui/list-row";
import { ScrollScreen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useCatalog } from "@/hooks/use-catalog";
import { useNow, useTimeFormat } from "@/hooks/use-clock";
import { useOpenTab } from "@/hooks/use-navigation";
import { usePlace } from "@/hooks/use-places";
import { useHasMotion } from "@/hooks/use-sky";
import { useSlicedWork } from "@/hooks/use-sliced-work";
import {
  type Chance,
  describeNextChance,
  findNextChances,
  listMissingPieces,
} from "@/lib/game/chances";
import { describeProgress, isComplete } from "@/lib/game/progress";
import { routeOfPass } from "@/lib/passes/identity";
import { listPieces, type Piece } from "@skyglint/api/game/collection";
import type { CollectionSet } from "@skyglint/api/game/sets";
import { SECOND_MS } from "@skyglint/astro/time";

import { CollectionView } from "./collection-view";
import { SetBadge } from "./set-badge";

const CHANCE_CHECK_INTERVAL_MS = 10 * SECOND_MS;

interface SetProps {
  set: CollectionSet;
  held: Piece[];
}

/** Leaves out whatever only repeats the row's title. */
function joinFacts(title: string, ...facts: (string | undefined)[]): string {
  return without(compact(facts), title).join(" · ");
}

/** Aims at an object that is overhead. Otherwise opens its pass, where a reminder can be set. */
function useOpenChance(): (chance: Chance) => void {
  const { clock, skyMode } = useApp();
  const openTab = useOpenTab();
  const canPlay = useHasMotion();
  return ({ object: { noradId }, fromMs }) => {
    if (fromMs > clock.nowMs()) return router.push(routeOfPass({ noradId, peakMs: fromMs }));
    if (!canPlay) return router.push(`/object/${noradId}`);
    skyMode.enter({ name: "spot", noradId });
    openTab("/sky");
  };
}

function MissingPieces({ set, held }: SetProps): ReactNode {
  const catalog = useCatalog();
  const place = usePlace();
  const times = useTimeFormat();
  const open = useOpenChance();
  const nowMs = useNow(CHANCE_CHECK_INTERVAL_MS);
  const [searchedAtMs, setSearchedAtMs] = useState(nowMs);
  const { result: nextChances = {} } = useSlicedWork(
    findNextChances,
    catalog && place && [catalog, place.observer, set, held, searchedAtMs],
  );
  const isOutdated = Object.values(nextChances).some(({ chance }) => chance && chance.toMs < nowMs);
  if (isOutdated) setSearchedAtMs(nowMs);
  const whileUnknown = catalog && place ? "Searching your sky…" : undefined;

  return (
    <Section title="Still to catch">
      {!place && (
        <Banner
          icon={IconMapPin}
          message="Set your location to see when each is next overhead."
          action={{ label: "Set", onPress: () => router.push("/location") }}
        />
      )}
      {place && !catalog && <Banner message="Times will show once the catalog has downloaded." />}
      <RowGroup>
        {listMissingPieces(set, held).map(({ id, name }) => {
          const next = nextChances[id];
          const chance = next?.chance ?? undefined;
          const when = next ? describeNextChance(next, times, nowMs) : whileUnknown;
          return (
            <ListRow
              key={id}
              title={name}
              facts={joinFacts(name, when, chance?.object.displayName)}
              leading={<Icon icon={IconCircleDashed} size={22} colour="muted" />}
              onPress={chance && (() => open(chance))}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

function HeldPieces({ set, held }: SetProps): ReactNode {
  const times = useTimeFormat();
  return (
    <Section title="Caught">
      <RowGroup>
        {held.map(({ id, noradId, displayName, atMs }) => {
          const name = set.namedPieces[id] ?? set.namePiece?.(id) ?? displayName;
          return (
            <ListRow
              key={id}
              title={name}
              facts={joinFacts(name, times.date(atMs), displayName)}
              leading={<Icon icon={IconCircleCheckFilled} size={22} colour="glint" />}
              onPress={() => router.push(`/object/${noradId}`)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

function SetContent({ set, held }: SetProps): ReactNode {
  const progress = { set, count: held.length };
  return (
    <ScrollScreen>
      <View className="items-center gap-1">
        <SetBadge {...progress} size={132} />
        <Text variant="title" role="heading" className="mt-2 text-center">
          {set.name}
        </Text>
        <Text variant="row" className="text-glint font-medium">
          {describeProgress(progress)}
        </Text>
        <Text variant="muted" className="max-w-80 text-center">
          {set.goal}
        </Text>
      </View>
      {!isComplete(progress) && <MissingPieces set={set} held={held} />}
      {held.length > 0 && <HeldPieces set={set} held={held} />}
    </ScrollScreen>
  );
}

export function SetScreen({ set }: { set: CollectionSet }): ReactNode {
  return (
    <CollectionView>
      {(collection) => <SetContent set={set} held={listPieces(collection, set)} />}
    </CollectionView>
  );
}
