import IconBell from "@tabler/icons-react-native/IconBell";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SIGN_IN } from "@/components/account/players-only";
import { Banner } from "@/components/ui/banner";
import { RowGroup } from "@/components/ui/row-group";
import { SwitchRow } from "@/components/ui/switch-row";
import { useIsFavourite, useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { usePushPermission } from "@/hooks/use-notifications";
import { isFollowed, toObjectChanges } from "@/lib/notifications/subscriptions";
import { DEFAULT_SUBSCRIPTIONS } from "@skyglint/api/notifications/subscriptions";

import { PermissionBanner } from "./permission-banner";
import { useSubscriptions } from "./use-subscriptions";

/** Turns one object's conjunction and decay alerts on or off, whether or not it is a favourite. */
export function SubscribeToggle({ noradId }: { noradId: number }): ReactNode {
  const { dialogs } = useApp();
  const signedIn = useSession().status === "signed-in";
  const isFavourite = useIsFavourite(noradId);
  const permission = usePushPermission();
  const { query, change, failure } = useSubscriptions();
  const subscriptions = query.data ?? Object.values(DEFAULT_SUBSCRIPTIONS);
  const followed = signedIn && isFollowed(subscriptions, noradId, isFavourite);

  async function offerSignIn(): Promise<void> {
    const agreed = await dialogs.confirm({
      title: "Sign in for alerts",
      message:
        "With a free account, Skyglint tells you when this object has a close approach or is coming down.",
      action: SIGN_IN.label,
    });
    if (agreed) SIGN_IN.onPress();
  }

  function follow(enabled: boolean): void {
    change(toObjectChanges(noradId, enabled));
    if (enabled && permission.state === "askable") void permission.request();
  }

  return (
    <View className="gap-3">
      <RowGroup>
        <SwitchRow
          icon={IconBell}
          label="Alerts"
          description="Close approaches and re-entry"
          value={followed}
          onChange={signedIn ? follow : offerSignIn}
        />
      </RowGroup>
      {failure !== null && <Banner tone="danger" message={failure} />}
      {followed && <PermissionBanner permission={permission} />}
    </View>
  );
}
