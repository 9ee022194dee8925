import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";

import { unwrap } from "@/lib/api-error";
import { favouritesStore } from "@/lib/catalog/favourites";
import {
  EVENTS_KEY,
  findListedConjunction,
  findListedDecay,
  startFromRow,
} from "@/lib/events/queries";
import { BY_OFFSET } from "@/lib/query-client";
import type { Conjunction } from "@skyglint/api/events/conjunctions";
import type { DecayPrediction } from "@skyglint/api/events/decays";
import type { EventKind, Events, EventsQuery } from "@skyglint/api/events/events";

import { useServices } from "./use-services";

/** `when` chooses among launches only. */
export function useEvents(
  kind: EventKind,
  when: EventsQuery["when"],
): UseInfiniteQueryResult<InfiniteData<Events>> {
  const services = useServices();
  const client = useQueryClient();
  const store = favouritesStore(services);

  // Favourites stay out of the key: a change to them while offline would lose the saved list.
  useEffect(
    () =>
      store.subscribe(
        () => void client.invalidateQueries({ queryKey: [EVENTS_KEY, "conjunctions"] }),
      ),
    [client, store],
  );

  return useInfiniteQuery({
    queryKey: kind === "launches" ? [EVENTS_KEY, kind, when] : [EVENTS_KEY, kind],
    queryFn: ({ pageParam: offset, signal }) => {
      const favourites = kind === "conjunctions" ? store.getState().noradIds.join() : undefined;
      const query = { kind, when, favourites, offset };
      return unwrap(services.api.GET("/events", { params: { query }, signal }));
    },
    ...BY_OFFSET,
  });
}

export function useDecay(noradId: number): UseQueryResult<DecayPrediction> {
  const { api } = useServices();
  const client = useQueryClient();
  return useQuery({
    queryKey: ["decay", noradId],
    queryFn: ({ signal }) =>
      unwrap(api.GET("/decays/{id}", { params: { path: { id: noradId } }, signal })),
    ...startFromRow(() => findListedDecay(client, noradId)),
  });
}

export function useConjunction(id: string): UseQueryResult<Conjunction> {
  const { api } = useServices();
  const client = useQueryClient();
  return useQuery({
    queryKey: ["conjunction", id],
    queryFn: ({ signal }) =>
      unwrap(api.GET("/conjunctions/{id}", { params: { path: { id } }, signal })),
    ...startFromRow(() => findListedConjunction(client, id)),
  });
}
