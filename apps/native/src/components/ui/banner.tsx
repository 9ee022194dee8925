import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Action } from "@/hooks/use-action";
import { useAnnouncement } from "@/hooks/use-announcement";
import { twMerge } from "@/lib/classes";

import type { Tone } from "./badge";
import { TextButton } from "./button";
import { type Glyph, Icon } from "./icon";
import { Text } from "./text";

interface BannerProps {
  message: string;
  icon?: Glyph;
  /** A "danger" banner is also spoken as it appears. */
  tone?: Tone;
  action?: Action;
  className?: string;
}

export function Banner({
  message,
  icon = IconInfoCircle,
  tone = "muted",
  action,
  className,
}: BannerProps): ReactNode {
  useAnnouncement(tone === "danger" ? message : null);
  return (
    <View
      className={twMerge(
        "border-continuous border-edge bg-raised min-h-11 flex-row items-center gap-2.5 rounded-xl border px-3",
        className,
      )}
    >
      <Icon icon={icon} size={18} colour={tone} />
      <Text className="flex-1 py-2.5">{message}</Text>
      {action && <TextButton {...action} className="-mr-1" />}
    </View>
  );
}
