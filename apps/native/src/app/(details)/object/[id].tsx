import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { DetailScreen } from "@/components/detail/detail-screen";

export default function DetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DetailScreen id={id} />;
}
