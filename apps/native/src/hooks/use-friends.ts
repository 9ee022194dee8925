import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { describeError, isRefusal, unwrap } from "@/lib/api-error";
import { type OrbitAction, takeOrbitAction } from "@/lib/friends/actions";
import { haptics } from "@/lib/haptics";
import { toast } from "@/lib/toast";
import type { OrbitLists, Player } from "@skyglint/api/friends";

import { useInFront } from "./use-in-front";
import { useServices } from "./use-services";
import { useSession } from "./use-session";

/** Other players change these lists, so they are fetched each time that a screen comes into view. */
export function useOrbitLists(): UseQueryResult<OrbitLists> {
  const { api } = useServices();
  const inFront = useInFront();
  return useQuery({
    queryKey: ["orbit", "lists"],
    queryFn: ({ signal }) => unwrap(api.GET("/orbit", { signal })),
    enabled: useSession().status === "signed-in" && inFront,
    staleTime: 0,
  });
}

/** These refusals mean that the lists are out of date, and refreshing them may remove the row. */
function toastIfOutdated(error: unknown): void {
  if (!isRefusal(error, "not_found") && !isRefusal(error, "already_exists")) throw error;
  toast.error(describeError(error));
}

/** It stays pending until the lists show its outcome. */
export function useOrbitAction(player: Player): UseMutationResult<void, Error, OrbitAction> {
  const services = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (action: OrbitAction) =>
      takeOrbitAction(services, action, player).catch(toastIfOutdated),
    onError: () => haptics.error(),
    onSuccess() {
      void client.invalidateQueries({ queryKey: ["leaderboards", "orbit"] });
      return client.invalidateQueries({ queryKey: ["orbit"] });
    },
  });
}
