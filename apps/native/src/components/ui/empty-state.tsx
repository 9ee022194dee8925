import type { ReactNode } from "react";
import { View } from "react-native";

import type { Action } from "@/hooks/use-action";
import { twMerge } from "@/lib/classes";

import { Button } from "./button";
import { type Glyph, Icon } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  action?: Action;
  className?: string;
}

/** The icon as a planet, with one satellite on its orbit. */
function Emblem({ icon }: { icon: Glyph }): ReactNode {
  return (
    <View className="border-line mb-3 size-24 items-center justify-center rounded-full border">
      <View className="bg-raised size-16 items-center justify-center rounded-full">
        <Icon icon={icon} size={28} />
      </View>
      <View className="bg-glint absolute top-2.5 right-2.5 size-[7px] rounded-full" />
    </View>
  );
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  className,
}: EmptyStateProps): ReactNode {
  return (
    <View className={twMerge("grow items-center justify-center gap-1.5 px-6 py-8", className)}>
      <Emblem icon={icon} />
      <Text variant="section" role="heading" className="text-center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="muted" className="max-w-72 text-center">
          {message}
        </Text>
      )}
      {action && (
        <Button
          label={action.label}
          busy={action.busy}
          onPress={() => action.onPress()}
          className="mt-4 min-w-36"
        />
      )}
    </View>
  );
}
