import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import IconLineDotted from "@tabler/icons-react-native/IconLineDotted";
import { range } from "es-toolkit";
import { router } from "expo-router";
import type { ReactNode } from "react";
import Svg, { Circle } from "react-native-svg";

import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useCatalog } from "@/hooks/use-catalog";
import { useNow } from "@/hooks/use-clock";
import { useColours } from "@/hooks/use-colours";
import { describeTrain } from "@/lib/catalog/describe-object";
import { findTrainOf, type Train } from "@/lib/catalog/trains";
import { HOUR_MS } from "@skyglint/astro/time";

function TrainMark(): ReactNode {
  const { raised, glint } = useColours();
  return (
    <Svg aria-hidden width={44} height={44}>
      <Circle cx={22} cy={22} r={21} fill={raised} />
      {range(5).map((n) => (
        <Circle
          key={n}
          cx={34 - 6 * n}
          cy={15 + 3.5 * n}
          r={2 - 0.2 * n}
          fill={glint}
          opacity={1 - 0.14 * n}
        />
      ))}
    </Svg>
  );
}

export function TrainRow({ train }: { train: Train }): ReactNode {
  return (
    <ListRow
      title={train.name}
      facts={describeTrain(train)}
      leading={<TrainMark />}
      onPress={() => router.push(`/train/${train.leaderId}`)}
    />
  );
}

/** Says that an object is in a train, and leads to that. Shows `fallback` if it is in none. */
export function TrainLink({
  noradId,
  fallback,
}: {
  noradId: number;
  fallback?: ReactNode;
}): ReactNode {
  const catalog = useCatalog();
  const nowMs = useNow(HOUR_MS);
  const train = catalog && findTrainOf(catalog, noradId, nowMs);
  if (!train) return fallback;
  return (
    <Pressable
      role="link"
      onPress={() => router.push(`/train/${noradId}`)}
      className="-mt-1.5 -mb-3 min-h-11 flex-row items-center gap-1.5 self-start active:opacity-60"
    >
      <Icon icon={IconLineDotted} size={18} colour="glint" />
      <Text className="text-glint shrink font-medium">
        One of {train.rows.length} in the {train.name}
      </Text>
      <Icon icon={IconChevronRight} size={14} colour="glint" />
    </Pressable>
  );
}
