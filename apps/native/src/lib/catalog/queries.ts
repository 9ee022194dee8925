import type { UseQueryOptions } from "@tanstack/react-query";

import type { Api } from "@/lib/api";
import { unwrap } from "@/lib/api-error";
import type { SpaceObject } from "@skyglint/api/catalog/objects";

import { toKnownType } from "./describe-object";

/** What the server knows of an object, in orbit or not. */
export function objectQuery(api: Api, id: number): UseQueryOptions<SpaceObject> {
  return {
    queryKey: ["objects", id],
    queryFn: async ({ signal }) => {
      const object = await unwrap(api.GET("/objects/{id}", { params: { path: { id } }, signal }));
      return { ...object, type: toKnownType(object.type) };
    },
  };
}
