import IconNavigationFilled from "@tabler/icons-react-native/IconNavigationFilled";
import { sortBy } from "es-toolkit";
import { memo, type ReactNode, useEffect, useRef, useState } from "react";
import { View, type ViewStyle } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";

import { moveTo, OVER_SCENE } from "@/components/gl/scene-canvas";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { useIsPointing } from "@/hooks/use-sky";
import { twMerge } from "@/lib/classes";
import { formatCount, formatDegrees } from "@/lib/format";
import { haptics } from "@/lib/haptics";
import { chooseLabels, type Label, LABEL_INTERVAL_MS, placeLabels } from "@/lib/sky/label-choice";
import {
  hasArrow,
  type MarkerKind,
  measureTag,
  isCaption,
  type Placement,
  type SkyFrame,
} from "@/lib/sky/label-placement";
import type { LabelOptions, Marker } from "@/lib/sky/markers";
import type { Sky } from "@/lib/sky/sky";
import { followTime } from "@/lib/sky/updates";

const MARK_SIZE = 24;
const MARK_BOX: ViewStyle = {
  position: "absolute",
  left: -MARK_SIZE / 2,
  top: -MARK_SIZE / 2,
  width: MARK_SIZE,
  height: MARK_SIZE,
  alignItems: "center",
  justifyContent: "center",
  pointerEvents: "none",
};
/** A name of wide letters may push the tag's padding this far out of its measured place. */
const TAG_SLACK = 6;
/** The part that takes a touch: 44 points high, from just above the tag to below its dot. */
const TAG_BOX: ViewStyle = { position: "absolute", left: -TAG_SLACK, top: -TAG_SLACK };

const LABEL_STYLES: Record<MarkerKind, LabelStyle> = {
  target: {
    tag: "bg-glint",
    name: "font-medium text-on-glint",
    elevation: "border-on-glint/40 text-on-glint",
    mark: (
      <View className="border-glint size-5 items-center justify-center rounded-full border-2">
        <View className="bg-glint size-1.5 rounded-full" />
      </View>
    ),
  },
  favourite: {
    name: "font-medium text-glint",
    mark: <View className="border-glint size-4 rounded-full border" />,
  },
  aircraft: { name: "text-good" },
  bright: {
    name: "font-medium text-ink",
    mark: <View className="border-ink size-4 rounded-full border" />,
  },
  light: { tag: "bg-ground/50", name: "font-display text-sm text-ink" },
  minute: { name: "font-mono text-glint" },
  constellation: { tag: "bg-transparent", name: "font-display" },
  nearby: { mark: <View className="border-muted/60 size-3 rounded-full border" /> },
};

/** By marker id. */
type Placements = SharedValue<Record<string, Placement | null>>;

interface LabelStyle {
  tag?: string;
  name?: string;
  elevation?: string;
  /** Aircraft and stars need none: the scene draws them large enough. */
  mark?: ReactNode;
}

/** Chooses the labels twice a second, and at once when there is something new to show. */
function useLabels(sky: Sky, labelOptions: LabelOptions, frame: SkyFrame): Label[] {
  const { clock, pointing, viewTime } = useApp();
  const isPointing = useIsPointing();
  const [labels, setLabels] = useState<Label[]>([]);
  const latest = useRef(labels);

  useEffect(() => {
    if (!isPointing) return undefined;

    function choose(): void {
      const { axes } = pointing.getState();
      if (!axes) return;
      const view = { axes, frame, timeMs: viewTime.timeMs() };
      latest.current = chooseLabels(sky, labelOptions, latest.current, view);
      setLabels(latest.current);
    }

    choose();
    const stops = [
      followTime({ clock, viewTime }, LABEL_INTERVAL_MS, choose),
      sky.snapshot.subscribe(choose),
    ];
    return () => stops.forEach((stop) => stop());
  }, [clock, frame, isPointing, labelOptions, pointing, sky, viewTime]);

  return labels;
}

/** Moves the labels with each reading of the sensors and each drag of time, without a React render. */
function usePlacements(labels: Label[], frame: SkyFrame): Placements {
  const { pointing, viewTime } = useApp();
  const placements: Placements = useSharedValue({});

  useEffect(() => {
    function place(): void {
      const { axes } = pointing.getState();
      if (axes) placements.set(placeLabels(labels, { axes, frame, timeMs: viewTime.timeMs() }));
    }

    place();
    const stops = [pointing.subscribe(place), viewTime.subscribe(place)];
    return () => stops.forEach((stop) => stop());
  }, [frame, labels, placements, pointing, viewTime]);

  return placements;
}

interface SkyLabelProps extends Pick<Marker, "id" | "kind" | "name"> {
  elevationDeg: number;
  fontScale: number;
  placements: Placements;
}

function Tag({ id, kind, name, elevationDeg, fontScale, placements }: SkyLabelProps): ReactNode {
  const { skyMode } = useApp();
  const style = LABEL_STYLES[kind];
  const { width, height } = measureTag({ kind, name }, fontScale);
  const position = useAnimatedStyle(() => {
    const placement = placements.get()[id];
    return moveTo(placement && { x: placement.tagLeft, y: placement.tagTop });
  });

  function pick(): void {
    haptics.tap();
    skyMode.pick(id);
  }

  const words = (
    <View
      className={twMerge(
        "bg-ground/75 max-w-full flex-row items-center gap-1 rounded-full px-1.5",
        style.tag,
      )}
      style={{ height }}
    >
      <Text variant="caption" numberOfLines={1} className={twMerge("shrink", style.name)}>
        {name}
      </Text>
      {!isCaption({ kind }) && (
        <Text
          variant="caption"
          className={twMerge("border-muted/40 border-l pl-1 font-mono", style.elevation)}
        >
          {formatDegrees(elevationDeg)}
        </Text>
      )}
    </View>
  );
  const box = [TAG_BOX, { width: width + 2 * TAG_SLACK }, position];

  if (isCaption({ kind })) {
    return (
      <Animated.View testID={`tag-${name}`} pointerEvents="none" style={box}>
        <View className="items-center pt-1.5">{words}</View>
      </Animated.View>
    );
  }
  return (
    <Animated.View testID={`tag-${name}`} style={box}>
      <Pressable
        role="button"
        onPress={pick}
        aria-label={`${name}, ${formatCount(elevationDeg, "degree")} up`}
        className={twMerge("items-center pt-1.5 pb-4.5 active:opacity-70", OVER_SCENE)}
      >
        {words}
      </Pressable>
    </Animated.View>
  );
}

function Mark({ id, kind, placements }: SkyLabelProps): ReactNode {
  const position = useAnimatedStyle(() => {
    const placement = placements.get()[id];
    return moveTo(placement?.turnRad === null ? placement : null);
  });
  return (
    <Animated.View testID={`mark-${id}`} style={[MARK_BOX, position]}>
      {LABEL_STYLES[kind].mark}
    </Animated.View>
  );
}

function Arrow({ id, kind, placements }: SkyLabelProps): ReactNode {
  const position = useAnimatedStyle(() => {
    const placement = placements.get()[id];
    return moveTo(placement?.turnRad === null ? null : placement, placement?.turnRad ?? 0);
  });
  return (
    <Animated.View testID={`arrow-${id}`} style={[MARK_BOX, position]}>
      <Icon icon={IconNavigationFilled} size={kind === "target" ? 22 : 14} colour="glint" />
    </Animated.View>
  );
}

const SkyLabel = memo(function SkyLabel(props: SkyLabelProps): ReactNode {
  return (
    <>
      {LABEL_STYLES[props.kind].mark && <Mark {...props} />}
      {hasArrow(props) && <Arrow {...props} />}
      <Tag {...props} />
    </>
  );
});

interface SkyLabelsProps {
  sky: Sky;
  labelOptions: LabelOptions;
  frame: SkyFrame;
}

export function SkyLabels({ sky, labelOptions, frame }: SkyLabelsProps): ReactNode {
  const labels = useLabels(sky, labelOptions, frame);
  const placements = usePlacements(labels, frame);

  // In a stable order, so that a change of rank neither moves views nor a screen reader's place.
  return sortBy(labels, [({ marker }) => String(marker.id)]).map(({ marker, elevationDeg }) => (
    <SkyLabel
      key={marker.id}
      id={marker.id}
      kind={marker.kind}
      name={marker.name}
      elevationDeg={elevationDeg}
      fontScale={frame.fontScale}
      placements={placements}
    />
  ));
}
