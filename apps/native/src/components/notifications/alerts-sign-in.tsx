import IconBell from "@tabler/icons-react-native/IconBell";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { ScrollScreen } from "@/components/ui/scroll-screen";

export function AlertsSignIn(): ReactNode {
  const router = useRouter();
  return (
    <ScrollScreen>
      <EmptyState
        icon={IconBell}
        title="Sign in for alerts"
        message="Hear of launches, new satellites, and the close approaches and re-entries of your favourites."
        action={{ label: "Sign in", onPress: () => router.push("/sign-in") }}
      />
    </ScrollScreen>
  );
}
