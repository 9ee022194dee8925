import type { UseQueryOptions } from "@tanstack/react-query";
import { Box3, type Object3D, Sphere } from "three";
import { GLTFLoader } from "three/addons/loaders/GLTFLoader.js";

import type { Api } from "@/lib/api";
import { ApiError, unwrap } from "@/lib/api-error";
import type { ModelFile } from "@skyglint/api/catalog/models";
import type { SpaceObject } from "@skyglint/api/catalog/objects";
import type { FoundObject } from "@skyglint/api/catalog/search/schemas";
import { MINUTE_MS } from "@skyglint/astro/time";

import { toKnownType } from "./describe-object";

/** Android gives a broken download as half a body. A GLB file's header ends with its length. */
function isWhole(bytes: ArrayBuffer): boolean {
  return bytes.byteLength >= 12 && new DataView(bytes).getUint32(8, true) === bytes.byteLength;
}

/** Centred and scaled to a radius of 1: the models span from 30 cm to over 100 m. */
export async function loadModel(
  api: Api,
  modelUrl: string,
  signal: AbortSignal,
): Promise<Object3D> {
  // A newer server may name a file that this release has not heard of.
  const file = modelUrl.slice(modelUrl.lastIndexOf("/") + 1) as ModelFile;
  const bytes = await unwrap(
    api.GET("/models/{file}", { params: { path: { file } }, parseAs: "arrayBuffer", signal }),
  );
  if (!isWhole(bytes)) throw new ApiError(null);
  const { scene } = await new GLTFLoader().parseAsync(bytes, "");
  const { center, radius } = new Box3().setFromObject(scene).getBoundingSphere(new Sphere());
  scene.scale.setScalar(1 / radius);
  scene.position.copy(center).multiplyScalar(-1 / radius);
  return scene;
}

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

/** Matches among the objects that have come down or left Earth orbit. */
export function objectSearchQuery(api: Api, typed: string): UseQueryOptions<FoundObject[]> {
  // The server refuses control characters, and pasted text can hold a tab.
  const q = typed.replace(/\s+/g, " ");
  return {
    queryKey: ["object-search", q],
    queryFn: async ({ signal }) =>
      (await unwrap(api.GET("/objects", { params: { query: { q } }, signal }))).objects,
    gcTime: MINUTE_MS,
    meta: { stored: false },
  };
}

/** A parsed model is not JSON, so it is the phone's HTTP cache that keeps the file for offline. */
export function modelQuery(api: Api, modelUrl: string): UseQueryOptions<Object3D> {
  return {
    queryKey: ["models", modelUrl],
    queryFn: ({ signal }) => loadModel(api, modelUrl, signal),
    staleTime: Infinity,
    gcTime: 0,
    meta: { stored: false },
  };
}
