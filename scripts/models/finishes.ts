/** Metal looks black with no environment to reflect, so even the foils are only a little metallic. */
export const FINISHES = {
  white: { colour: "#eceae4", metallic: 0, roughness: 0.7 },
  silver: { colour: "#d3d8e0", metallic: 0.3, roughness: 0.4 },
  grey: { colour: "#858b95", metallic: 0.15, roughness: 0.6 },
  charcoal: { colour: "#3b3f48", metallic: 0, roughness: 0.7 },
  black: { colour: "#0c0d11", metallic: 0, roughness: 0.9 },
  cream: { colour: "#d6ccb2", metallic: 0, roughness: 0.8 },
  gold: { colour: "#dba63a", metallic: 0.3, roughness: 0.4 },
  red: { colour: "#d3281e", metallic: 0, roughness: 0.7 },
  blueCells: { colour: "#33509a", metallic: 0.2, roughness: 0.5 },
  amberCells: { colour: "#83512e", metallic: 0.2, roughness: 0.5 },
};

export type Finish = keyof typeof FINISHES;
