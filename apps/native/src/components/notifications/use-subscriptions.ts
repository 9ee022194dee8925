import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useSession } from "@/hooks/use-account";
import { useApp } from "@/hooks/use-app";
import { describeError, unwrap } from "@/lib/api-error";
import { subscriptionsQuery } from "@/lib/notifications/queries";
import {
  applyChanges,
  type Subscription,
  type SubscriptionChange,
} from "@skyglint/api/notifications/subscriptions";

export interface Subscriptions {
  /** With the changes that are still being saved, so that a switch moves at once. */
  query: UseQueryResult<Subscription[]>;
  change(changes: SubscriptionChange[]): void;
  /** Why the latest change was not saved. */
  failure: string | null;
}

export function useSubscriptions(): Subscriptions {
  const { api } = useApp();
  const client = useQueryClient();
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
      await client.cancelQueries({ queryKey: key });
      client.setQueryData(key, saved);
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
