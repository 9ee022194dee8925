import { chunk } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { Sphere } from "@/components/drawing/earth";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useColours } from "@/hooks/use-colours";
import { useOpenTab } from "@/hooks/use-navigation";
import type { Catalog } from "@/lib/catalog/catalog";
import { sketchGroup } from "@/lib/catalog/group-sketch";
import { findGroupSummary, type GroupSummary } from "@/lib/catalog/groups";
import { formatCount } from "@/lib/format";
import { type Group, GROUPS } from "@skyglint/api/catalog/groups";

/** Leans a drawing, so that no orbit lies flat along the page. */
const AXIS_TILT_DEG = -23;
const TILE_DRAWING_SIZE = 96;
const ROW_DRAWING_SIZE = 44;

interface GroupProps {
  group: Group;
  summary: GroupSummary;
}

function GroupDrawing({ group, summary, size }: GroupProps & { size: number }): ReactNode {
  const { debris, payload } = useColours();
  const { earthRadius, near, far } = sketchGroup(summary, size / 2 - 1);
  const line = {
    fill: "none",
    stroke: group.id.endsWith("debris") ? debris : payload,
    // Finer as they multiply, so that many orbits do not merge into a disc.
    strokeWidth: size / (70 + 3 * summary.orbits.length),
  };
  return (
    <Svg aria-hidden width={size} height={size}>
      <G transform={`translate(${size / 2} ${size / 2}) rotate(${AXIS_TILT_DEG})`}>
        <Path d={far} {...line} strokeOpacity={0.35} />
        <Sphere radius={earthRadius} />
        <Path d={near} {...line} strokeOpacity={0.9} />
      </G>
    </Svg>
  );
}

function describeGroup({ group, summary }: GroupProps): string {
  return `${group.name}, ${formatCount(summary.count, "object")}. ${group.sentence}`;
}

function GroupTile({ group, summary }: GroupProps): ReactNode {
  const openTab = useOpenTab();
  return (
    <Card
      aria-label={describeGroup({ group, summary })}
      onPress={() => openTab(`/?group=${group.id}`)}
      className="grow gap-0.5 p-3"
    >
      <View className="items-center pb-2">
        <GroupDrawing group={group} summary={summary} size={TILE_DRAWING_SIZE} />
      </View>
      <Text variant="row" className="font-medium">
        {group.name}
      </Text>
      <Text className="text-xs">{formatCount(summary.count, "object")}</Text>
      <Text variant="caption">{group.sentence}</Text>
    </Card>
  );
}

/** Every group that has members, two abreast. A tap shows one on the Globe. */
export function GroupTiles({ catalog }: { catalog: Catalog }): ReactNode {
  const tiles = GROUPS.flatMap((group) => {
    const summary = findGroupSummary(catalog, group.id);
    return summary ? { group, summary } : [];
  });
  if (tiles.length === 0) return null;

  return (
    <View className="gap-3 px-4 pt-4">
      <Text variant="caption" role="heading" className="font-medium">
        Groups
      </Text>
      {chunk(tiles, 2).map(([left, right]) => (
        <View key={left!.group.id} className="flex-row gap-3">
          <View className="flex-1">{left && <GroupTile {...left} />}</View>
          <View className="flex-1">{right && <GroupTile {...right} />}</View>
        </View>
      ))}
    </View>
  );
}

/** A group among Search's results. It shows nothing for one without members. */
export function GroupRow({ catalog, group }: { catalog: Catalog; group: Group }): ReactNode {
  const openTab = useOpenTab();
  const summary = findGroupSummary(catalog, group.id);
  if (!summary) return null;
  return (
    <ListRow
      title={group.name}
      facts={`${formatCount(summary.count, "object")} · ${group.sentence}`}
      leading={<GroupDrawing group={group} summary={summary} size={ROW_DRAWING_SIZE} />}
      accessibilityLabel={describeGroup({ group, summary })}
      onPress={() => openTab(`/?group=${group.id}`)}
    />
  );
}
