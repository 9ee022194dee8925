import { Box3, type Object3D, Sphere } from "three";
import { GLTFLoader } from "three/addons/loaders/GLTFLoader.js";

import type { Api } from "@/services/api";
import type { ModelFile } from "@skyglint/api/models";

import { unwrap } from "../api-error";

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
  const { scene } = await new GLTFLoader().parseAsync(bytes, "");
  const { center, radius } = new Box3().setFromObject(scene).getBoundingSphere(new Sphere());
  scene.scale.setScalar(1 / radius);
  scene.position.copy(center).multiplyScalar(-1 / radius);
  return scene;
}
