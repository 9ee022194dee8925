import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import type { Glyph } from "@/components/ui/icon";
import { ScrollScreen } from "@/components/ui/screen";
import { useSession } from "@/hooks/use-account";
import type { Action } from "@/hooks/use-action";

export const SIGN_IN: Action = { label: "Sign in", onPress: () => router.push("/sign-in") };

const EXPIRED = {
  title: "Your session has ended",
  message: "Sign in again to carry on.",
};

interface PlayersOnlyProps {
  icon: Glyph;
  title: string;
  message: string;
  children: ReactNode;
}

/** A screen's content for a player, and for anyone else an invitation to sign in. */
export function PlayersOnly({ icon, children, ...invitation }: PlayersOnlyProps): ReactNode {
  const { status } = useSession();
  if (status === "signed-in") return children;
  return (
    <ScrollScreen>
      <EmptyState icon={icon} {...(status === "expired" ? EXPIRED : invitation)} action={SIGN_IN} />
    </ScrollScreen>
  );
}
