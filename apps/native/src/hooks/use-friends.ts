import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useStore } from "zustand";

import { describeError, isRefusal } from "@/lib/api-error";
import { type FriendAction, runFriendAction } from "@/lib/friends/actions";
import { friendListsQuery, invalidateFriends, withoutRequestsFrom } from "@/lib/friends/queries";
import { invalidateLeaderboards } from "@/lib/game/queries";
import { haptics } from "@/lib/haptics";
import { toast } from "@/lib/toast";
import type { FriendLists, Player } from "@skyglint/api/friends";

import { useSession } from "./use-account";
import { useApp } from "./use-app";
import { useInFront } from "./use-focus";

/** The players whose requests are declined, though the server does not know it yet. */
export function useDeclinedIds(): string[] {
  return useStore(useApp().declines).waiting.map(({ playerId }) => playerId);
}

/** Other players change these lists, so they are fetched each time that a screen comes into view. */
export function useFriendLists(): UseQueryResult<FriendLists> {
  const { api } = useApp();
  const inFront = useInFront();
  const declinedIds = useDeclinedIds();
  return useQuery({
    ...friendListsQuery(api),
    select: (lists) => withoutRequestsFrom(lists, declinedIds),
    enabled: useSession().status === "signed-in" && inFront,
  });
}

/** These refusals mean that the lists are out of date, and refreshing them may remove the row. */
function toastIfOutdated(error: unknown): void {
  if (!isRefusal(error, "not_found") && !isRefusal(error, "already_exists")) throw error;
  toast.error(describeError(error));
}

/** It stays pending until the lists show its outcome. */
export function useFriendAction(player: Player): UseMutationResult<void, Error, FriendAction> {
  const { api, declines, dialogs, queryClient } = useApp();
  return useMutation({
    mutationFn: (action: FriendAction) =>
      runFriendAction({ api, declines, dialogs }, action, player).catch(toastIfOutdated),
    onError: () => haptics.error(),
    onSuccess() {
      void invalidateLeaderboards(queryClient);
      return invalidateFriends(queryClient);
    },
  });
}
