import IconNavigationFilled from "@tabler/icons-react-native/IconNavigationFilled";
import { memo, type ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { OVER_SCENE } from "@/components/gl/scene-canvas";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";
import { twMerge } from "@/lib/classes";
import { formatCount, formatDegrees } from "@/lib/format";
import { haptics } from "@/lib/haptics";
import { hasArrow, measureTag } from "@/lib/sky/label-placement";
import type { Marker, MarkerKind } from "@/lib/sky/markers";

import { moveTo } from "./move-to";
import type { Placements } from "./use-labels";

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

interface Looks {
  tag?: string;
  name?: string;
  elevation?: string;
  /** Aircraft and stars need none: the scene draws them large enough. */
  mark?: ReactNode;
}

const LOOKS: Record<MarkerKind, Looks> = {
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
  light: { tag: "bg-transparent", name: "font-display text-sm text-ink" },
  nearby: { mark: <View className="border-muted/60 size-3 rounded-full border" /> },
};

interface SkyLabelProps extends Pick<Marker, "id" | "kind" | "name"> {
  elevationDeg: number;
  fontScale: number;
  placements: Placements;
}

function Tag({ id, kind, name, elevationDeg, fontScale, placements }: SkyLabelProps): ReactNode {
  const { skyMode } = useApp();
  const looks = LOOKS[kind];
  const { width, height } = measureTag({ name }, fontScale);
  const position = useAnimatedStyle(() => {
    const placement = placements.get()[id];
    return moveTo(placement && { x: placement.tagLeft, y: placement.tagTop });
  });

  function pick(): void {
    haptics.tap();
    skyMode.pick(id);
  }

  return (
    <Animated.View testID={`tag-${name}`} style={[TAG_BOX, position]}>
      <Pressable
        role="button"
        onPress={pick}
        aria-label={`${name}, ${formatCount(elevationDeg, "degree")} up`}
        className={twMerge("items-center pt-1.5 pb-4.5 active:opacity-70", OVER_SCENE)}
        style={{ width: width + 2 * TAG_SLACK }}
      >
        <View
          className={twMerge(
            "bg-ground/75 max-w-full flex-row items-center gap-1 rounded-full px-1.5",
            looks.tag,
          )}
          style={{ height }}
        >
          <Text variant="caption" numberOfLines={1} className={twMerge("shrink", looks.name)}>
            {name}
          </Text>
          <Text
            variant="caption"
            className={twMerge("border-muted/40 border-l pl-1 font-mono", looks.elevation)}
          >
            {formatDegrees(elevationDeg)}
          </Text>
        </View>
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
      {LOOKS[kind].mark}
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

export const SkyLabel = memo(function SkyLabel(props: SkyLabelProps): ReactNode {
  return (
    <>
      {LOOKS[props.kind].mark && <Mark {...props} />}
      {hasArrow(props) && <Arrow {...props} />}
      <Tag {...props} />
    </>
  );
});
