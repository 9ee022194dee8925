import type { Api } from "@/lib/api";
import { ApiError, unwrap } from "@/lib/api-error";
import { awaitSlices } from "@/lib/slices";
import type { CatalogReply, ElementColumns } from "@skyglint/api/catalog/catalog";

import { validateCatalogReply, validateElementsReply } from "./replies";

export interface TaggedElements {
  columns: ElementColumns;
  tag: string | null;
}

export async function downloadObjects(api: Api, since: string | undefined): Promise<CatalogReply> {
  const body = await unwrap(api.GET("/catalog", { params: { query: { since } } }));
  return awaitSlices(validateCatalogReply(body));
}

/** Gives null if the server still has the elements that `knownTag` names. */
export async function downloadElements(
  api: Api,
  knownTag: string | null,
): Promise<TaggedElements | null> {
  const request = api.GET("/elements", { headers: { "If-None-Match": knownTag } });
  const { response } = await request.catch(() => Promise.reject(new ApiError(null)));
  const tag = response.headers.get("ETag");
  // On iOS, the system's cache can turn a 304 into a 200 with the body that it kept.
  const isUnchanged = response.status === 304 || (response.ok && tag === knownTag);
  if (knownTag !== null && isUnchanged) return null;
  return { columns: await awaitSlices(validateElementsReply(await unwrap(request))), tag };
}
