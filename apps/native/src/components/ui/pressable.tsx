import type { ReactNode } from "react";
import {
  type GestureResponderEvent,
  // oxlint-disable-next-line no-restricted-imports
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  Text,
} from "react-native";

const MAX_DOUBLE_TAP_MS = 500;
/** Half a touch target, so that a quick tap on the next one still counts. */
const MAX_DOUBLE_TAP_POINTS = 22;

let lastTap: { x: number; y: number; timeMs: number } | null = null;

/** Records a tap, unless it is the second of a double tap. Gives whether it counts. */
function acceptTap(event?: GestureResponderEvent): boolean {
  // A press from a screen reader or a keyboard has no position.
  if (!event?.nativeEvent.pageX) return true;
  // The touch's own time, since rendering the first tap's outcome can delay the second's event.
  const { pageX: x, pageY: y, timestamp: timeMs = event.timeStamp } = event.nativeEvent;
  const isSecond =
    lastTap !== null &&
    timeMs - lastTap.timeMs < MAX_DOUBLE_TAP_MS &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < MAX_DOUBLE_TAP_POINTS;
  if (!isSecond) lastTap = { x, y, timeMs };
  return !isSecond;
}

export interface PressableProps extends NativePressableProps {
  /** Counts every tap, as a zoom or a stepper must. */
  repeatable?: boolean;
}

/**
 * Takes a double tap as one press. All instances share the last tap, since the first often puts
 * another control under the finger: the next row, the next step, or the button that undoes it.
 */
export function Pressable({ repeatable, onPress, ...props }: PressableProps): ReactNode {
  return (
    <NativePressable
      {...props}
      onPress={(event) => {
        if (repeatable || acceptTap(event)) onPress?.(event);
      }}
    />
  );
}

/** The same for a link within running text, which only a `Text` can be. */
export function InlineLink({
  onPress,
  children,
}: {
  onPress(): void;
  children: ReactNode;
}): ReactNode {
  return (
    <Text role="link" onPress={(event) => acceptTap(event) && onPress()}>
      {children}
    </Text>
  );
}
