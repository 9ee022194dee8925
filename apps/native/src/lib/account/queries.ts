import type { QueryClient, UseQueryOptions } from "@tanstack/react-query";

import type { Api } from "@/lib/api";
import { unwrap } from "@/lib/api-error";
import type { Me } from "@skyglint/api/account/account";

const ME_KEY = ["me"];

export function meQuery(api: Api): UseQueryOptions<Me> {
  return { queryKey: ME_KEY, queryFn: ({ signal }) => unwrap(api.GET("/me", { signal })) };
}

export function getCachedMe(client: QueryClient): Me | undefined {
  return client.getQueryData(ME_KEY);
}

export function setCachedMe(client: QueryClient, me: Me): void {
  client.setQueryData(ME_KEY, me);
}

export function invalidateMe(client: QueryClient): Promise<void> {
  return client.invalidateQueries({ queryKey: ME_KEY });
}
