import IconArrowsCross from "@tabler/icons-react-native/IconArrowsCross";
import IconBell from "@tabler/icons-react-native/IconBell";
import IconMeteor from "@tabler/icons-react-native/IconMeteor";
import IconRocket from "@tabler/icons-react-native/IconRocket";
import IconSatellite from "@tabler/icons-react-native/IconSatellite";
import {
  useMutation,
  useMutationState,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SIGN_IN } from "@/components/account/players-only";
import { Banner } from "@/components/ui/banner";
import type { Glyph } from "@/components/ui/icon";
import { RowGroup } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/settings";
import { useIsFavourite, useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { usePushPermission } from "@/hooks/use-notifications";
import { describeError, unwrap } from "@/lib/api-error";
import { subscriptionsQuery } from "@/lib/notifications/queries";
import { isFollowed, toObjectChanges } from "@/lib/notifications/subscriptions";
import {
  type AlertKind,
  applyChanges,
  DEFAULT_SUBSCRIPTIONS,
  type Subscription,
  type SubscriptionChange,
} from "@skyglint/api/notifications/subscriptions";

import { PermissionBanner } from "./prompts";

export const KIND_ICONS: Record<AlertKind, Glyph> = {
  conjunction: IconArrowsCross,
  decay: IconMeteor,
  launch: IconRocket,
  new_object: IconSatellite,
};

interface Subscriptions {
  /** With the changes that are still being saved, so that a switch moves at once. */
  query: UseQueryResult<Subscription[]>;
  change(changes: SubscriptionChange[]): void;
  /** Why the latest change was not saved. */
  failure: string | null;
}

export function useSubscriptions(): Subscriptions {
  const { api, queryClient } = useApp();
  const { status, user } = useSession();
  const options = subscriptionsQuery(api, user?.id);
  const key = options.queryKey;

  const { mutate, error } = useMutation({
    mutationKey: key,
    // Quick taps reach the server in their order.
    scope: { id: "subscriptions" },
    mutationFn: (subscriptions: SubscriptionChange[]) =>
      unwrap(api.PUT("/subscriptions", { body: { subscriptions } })),
    async onSuccess(saved) {
      await queryClient.cancelQueries({ queryKey: key });
      queryClient.setQueryData(key, saved);
    },
  });
  const unsaved = useMutationState({
    filters: { mutationKey: key, status: "pending" },
    select: ({ state }) => state.variables as SubscriptionChange[],
  });
  const query = useQuery({
    ...options,
    select: ({ subscriptions }) => applyChanges(subscriptions, unsaved.flat()),
    enabled: status === "signed-in",
  });

  return { query, change: mutate, failure: error && `Not saved. ${describeError(error)}` };
}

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
