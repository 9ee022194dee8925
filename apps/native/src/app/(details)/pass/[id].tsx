import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PassScreen } from "@/components/passes/pass-screen";

export default function PassRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PassScreen id={id} />;
}
