import IconNavigationFilled from "@tabler/icons-react-native/IconNavigationFilled";
import IconPlane from "@tabler/icons-react-native/IconPlane";
import { memo, type ReactNode } from "react";
import { Pressable, View, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useServices } from "@/hooks/use-services";
import { twMerge } from "@/lib/classes";
import { formatCount, formatDegrees } from "@/lib/format/numbers";
import { haptics } from "@/lib/haptics";
import { hasArrow, measureTag } from "@/lib/sky/label-placement";
import type { Marker, MarkerKind } from "@/lib/sky/markers";
import { pickObject } from "@/lib/sky/mode";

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
/** Makes a tag 44 points high to the touch, its dot included. */
const TAG_SLOP = { top: 6, bottom: 18 };

const LOOKS: Record<
  MarkerKind,
  { tag?: string; name?: string; elevation?: string; mark: ReactNode }
> = {
  target: {
    tag: "bg-glint",
    name: "font-medium text-on-glint",
    elevation: "text-on-glint",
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
  aircraft: { name: "text-good", mark: <Icon icon={IconPlane} size={16} colour="good" /> },
  bright: {
    name: "font-medium text-ink",
    mark: <View className="border-ink size-4 rounded-full border" />,
  },
  light: { tag: "bg-transparent", name: "font-display text-sm text-ink", mark: null },
  nearby: { mark: <View className="border-muted/60 size-3 rounded-full border" /> },
};

interface SkyLabelProps extends Pick<Marker, "id" | "kind" | "name"> {
  elevationDeg: number;
  fontScale: number;
  placements: Placements;
}

function Tag({ id, kind, name, elevationDeg, fontScale, placements }: SkyLabelProps): ReactNode {
  const services = useServices();
  const looks = LOOKS[kind];
  const position = useAnimatedStyle(() => {
    const placement = placements.get()[id];
    return moveTo(placement && { x: placement.tagLeft, y: placement.tagTop });
  });

  function pick(): void {
    haptics.tap();
    pickObject(services, Number(id));
  }

  return (
    <Animated.View style={[{ position: "absolute", ...measureTag({ name }, fontScale) }, position]}>
      <Pressable
        {...(typeof id === "number" && { role: "button", onPress: pick, hitSlop: TAG_SLOP })}
        aria-label={`${name}, ${formatCount(elevationDeg, "degree")} up`}
        className={twMerge(
          "bg-ground/75 max-w-full flex-1 flex-row items-center gap-1 self-center rounded-full px-1.5 active:opacity-70",
          looks.tag,
        )}
      >
        <Text variant="caption" numberOfLines={1} className={twMerge("shrink", looks.name)}>
          {name}
        </Text>
        <Text variant="caption" className={twMerge("tabular-nums", looks.elevation)}>
          {formatDegrees(elevationDeg)}
        </Text>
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
      <Mark {...props} />
      {hasArrow(props) && <Arrow {...props} />}
      <Tag {...props} />
    </>
  );
});
