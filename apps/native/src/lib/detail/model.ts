import { clamp } from "es-toolkit";
import { Box3, type Object3D, Sphere, Spherical } from "three";
import { GLTFLoader } from "three/addons/loaders/GLTFLoader.js";

import type { Api } from "@/services/api";
import type { ModelFile } from "@skyglint/api/models";

import { unwrap } from "../api-error";

const RAD_PER_POINT = 0.01;
/** In the model's own radii. */
const NEAREST = 1.2;
const FARTHEST = 6;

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

/** Where the camera stands, a little above the model and to one side. */
export function createViewpoint(): Spherical {
  return new Spherical(2.8, 1.08, 0.46);
}

export function turnViewpoint(
  viewpoint: Spherical,
  acrossPoints: number,
  downPoints: number,
): void {
  viewpoint.theta -= acrossPoints * RAD_PER_POINT;
  viewpoint.phi -= downPoints * RAD_PER_POINT;
  viewpoint.makeSafe();
}

export function zoomViewpoint(viewpoint: Spherical, factor: number): void {
  viewpoint.radius = clamp(viewpoint.radius / factor, NEAREST, FARTHEST);
}
