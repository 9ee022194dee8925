import type { ReactNode } from "react";
import { View } from "react-native";

import { twMerge } from "@/lib/classes";
import type { ObjectType } from "@skyglint/api/catalog/objects";

const FILLS: Record<ObjectType, string> = {
  payload: "bg-payload",
  rocket_body: "bg-rocket-body",
  debris: "bg-debris",
  unknown: "bg-unknown",
};

export function TypeDot({ type }: { type: ObjectType }): ReactNode {
  return <View className={twMerge("size-2 rounded-full", FILLS[type])} />;
}
