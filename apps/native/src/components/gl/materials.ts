import { useEffect } from "react";
import type { ShaderMaterial } from "three";

/** With premultiplied colours, a shader glows by giving less alpha than colour. */
export const PAINTED = {
  transparent: true,
  premultipliedAlpha: true,
  depthTest: false,
  depthWrite: false,
};

export function setUniforms(material: ShaderMaterial, values: Record<string, unknown>): void {
  for (const name in values) material.uniforms[name]!.value = values[name];
}

/** Frees a geometry or material when it is replaced, or its component goes. */
export function useDisposal(resource: { dispose(): void }): void {
  useEffect(() => () => resource.dispose(), [resource]);
}
