import type { ReactNode } from "react";
import { View } from "react-native";

import { twMerge } from "@/lib/classes";

import type { Action } from "./button";
import { Text } from "./text";
import { TextButton } from "./text-button";

export interface SectionHeaderProps {
  title: string;
  action?: Action;
  className?: string;
}

export function SectionHeader({ title, action, className }: SectionHeaderProps): ReactNode {
  return (
    <View className={twMerge("flex-row items-center gap-3", className)}>
      <Text variant="section" role="heading" className="flex-1">
        {title}
      </Text>
      {action && <TextButton {...action} className="-my-2 -mr-2" />}
    </View>
  );
}
