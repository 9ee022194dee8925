import IconArrowsCross from "@tabler/icons-react-native/IconArrowsCross";
import IconMeteor from "@tabler/icons-react-native/IconMeteor";
import IconRocket from "@tabler/icons-react-native/IconRocket";
import IconSatellite from "@tabler/icons-react-native/IconSatellite";
import {
  useMutation,
  useMutationState,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { Glyph } from "@/components/ui/icon";
import { useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { describeError, unwrap } from "@/lib/api-error";
import { subscriptionsQuery } from "@/lib/notifications/queries";
import {
  type AlertKind,
  applyChanges,
  type Subscription,
  type SubscriptionChange,
} from "@skyglint/api/notifications/subscriptions";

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
