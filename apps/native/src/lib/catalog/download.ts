import type { Api } from "@/lib/api";
import { ApiError, unwrap } from "@/lib/api-error";
import { awaitSlices, type SlicedWork } from "@/lib/slices";
import type { CatalogReply, ElementColumns } from "@skyglint/api/catalog/catalog";

import { parseCatalogReply, parseElementsReply } from "./replies";

export interface TaggedElements {
  columns: ElementColumns;
  tag: string | null;
}

/** Android gives a broken download as half a body, which is a lost connection and no bug. */
async function parseBody<Body>(parsing: SlicedWork<Body>): Promise<Body> {
  try {
    return await awaitSlices(parsing);
  } catch (error) {
    throw error instanceof SyntaxError ? new ApiError(null) : error;
  }
}

export async function downloadObjects(api: Api, since: string | undefined): Promise<CatalogReply> {
  const json = await unwrap(api.GET("/catalog", { params: { query: { since } }, parseAs: "text" }));
  return parseBody(parseCatalogReply(json));
}

/** Gives null if the server still has the elements that `knownTag` names. */
export async function downloadElements(
  api: Api,
  knownTag: string | null,
): Promise<TaggedElements | null> {
  const request = api.GET("/elements", { headers: { "If-None-Match": knownTag }, parseAs: "text" });
  const { response } = await request.catch(() => Promise.reject(new ApiError(null)));
  const tag = response.headers.get("ETag");
  // On iOS, the system's cache can turn a 304 into a 200 with the body that it kept.
  const isUnchanged = response.status === 304 || (response.ok && tag === knownTag);
  if (knownTag !== null && isUnchanged) return null;
  return { columns: await parseBody(parseElementsReply(await unwrap(request))), tag };
}
