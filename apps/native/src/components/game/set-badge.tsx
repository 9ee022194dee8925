import { router } from "expo-router";
import { type ReactNode, useId } from "react";
import { useWindowDimensions } from "react-native";
import { Circle, Defs, G, LinearGradient, Path, Stop, Svg } from "react-native-svg";

import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useColours } from "@/hooks/use-colours";
import { twMerge } from "@/lib/classes";
import { MAX_FONT_SCALE } from "@/lib/fonts";
import { describeProgress, isComplete, type SetProgress } from "@/lib/game/progress";
import type { CollectionSet } from "@skyglint/api/game/sets";
import { TWO_PI } from "@skyglint/astro/geometry/angles";

import { EMBLEMS } from "./emblems";

const FACE_RADIUS = 34;
const FACE_LENGTH = TWO_PI * FACE_RADIUS;
/** Room for the longest word of a name, so that large text puts fewer tiles in a row. */
const MIN_TILE_WIDTH = 62;

function Picture({ set, ink, gold }: { set: CollectionSet; ink: string; gold: string }): ReactNode {
  const { ground } = useColours();
  const emblem = EMBLEMS[set.id];
  return (
    <>
      {emblem.lines && <Path d={emblem.lines} fill="none" stroke={ink} strokeWidth={2.4} />}
      {emblem.solid && <Path d={emblem.solid} fill={ink} />}
      <Path d={emblem.gold} fill={gold} />
      {emblem.holes && <Path d={emblem.holes} fill={ground} fillRule="evenodd" opacity={0.8} />}
    </>
  );
}

/** Gold and enamel, lit from the upper left. */
function WonBadge({ set }: { set: CollectionSet }): ReactNode {
  const colours = useColours();
  const { rim, enamel } = EMBLEMS[set.id];
  const id = useId();
  const metal = `url(#${id}metal)`;
  return (
    <>
      <Defs>
        <LinearGradient id={`${id}metal`} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={colours.ink} />
          <Stop offset={0.35} stopColor={colours.glint} />
          <Stop offset={0.9} stopColor={colours["rocket-body"]} />
        </LinearGradient>
        <LinearGradient id={`${id}enamel`} x1={0.2} y1={0} x2={0.8} y2={1}>
          <Stop offset={0} stopColor={colours[enamel]} stopOpacity={0.7} />
          <Stop offset={1} stopColor={colours[enamel]} stopOpacity={0.15} />
        </LinearGradient>
      </Defs>
      <Path d={rim} fill={metal} stroke={metal} strokeWidth={5} />
      <Circle r={FACE_RADIUS + 1.5} fill={colours.ground} />
      <Circle r={FACE_RADIUS} fill={`url(#${id}enamel)`} />
      <Picture set={set} ink={colours.ink} gold={colours.glint} />
    </>
  );
}

/** A dull blank, with a ring of gold that closes as the set fills. */
function OpenBadge({ set, count }: SetProgress): ReactNode {
  const { glint, ground, muted, raised } = useColours();
  return (
    <>
      <Path d={EMBLEMS[set.id].rim} fill={raised} stroke={raised} strokeWidth={5} />
      <Circle r={FACE_RADIUS} fill={ground} />
      {count > 0 && (
        <Circle
          r={FACE_RADIUS}
          fill="none"
          stroke={glint}
          strokeWidth={3.5}
          strokeDasharray={[(FACE_LENGTH * count) / set.size, FACE_LENGTH]}
          transform="rotate(-90)"
        />
      )}
      <G opacity={0.7}>
        <Picture set={set} ink={muted} gold={muted} />
      </G>
    </>
  );
}

export function SetBadge({ size, ...progress }: SetProgress & { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <G strokeLinecap="round" strokeLinejoin="round">
        {isComplete(progress) ? <WonBadge set={progress.set} /> : <OpenBadge {...progress} />}
      </G>
    </Svg>
  );
}

interface SetTileProps {
  set: CollectionSet;
  /** The user's own pieces. Without it the tile shows the prize itself, as a friend holds it. */
  count?: number;
  size?: number;
  className: string;
}

/** A badge over its name. It opens the set. */
export function SetTile({ set, count, size = 60, className }: SetTileProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const progress = { set, count: count ?? set.size };
  return (
    <Pressable
      role="button"
      aria-label={count === undefined ? set.name : `${set.name}, ${describeProgress(progress)}`}
      onPress={() => router.push(`/set/${set.id}`)}
      className={twMerge("items-center active:opacity-60", className)}
      style={{ minWidth: MIN_TILE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}
    >
      <SetBadge {...progress} size={size} />
      <Text className="mt-1 text-center text-xs font-medium">{set.name}</Text>
      {!isComplete(progress) && <Text variant="caption">{describeProgress(progress)}</Text>}
    </Pressable>
  );
}
