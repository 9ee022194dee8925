// Android's depth buffer has only 16 bits, too few for a scene 80 Earths deep. So the layers are
// drawn in order, and each hides for itself whatever the Earth covers.
export const LAYERS = { earth: 0, atmosphere: 1, footprint: 2, dots: 3, orbit: 4, markers: 5 };

export const OCCLUSION_GLSL = `
  // The point nearest to the Earth's centre on the line of sight to a position.
  vec3 closestApproach(vec3 position) {
    vec3 sight = normalize(position - cameraPosition);
    return cameraPosition - dot(cameraPosition, sight) * sight;
  }

  bool isBehindEarth(vec3 position) {
    return dot(position, position - cameraPosition) > 0.0 && length(closestApproach(position)) < 1.0;
  }
`;
