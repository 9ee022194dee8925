import { useCSSVariable } from "uniwind";

const COLOUR_NAMES = [
  "ground",
  "surface",
  "raised",
  "ink",
  "muted",
  "edge",
  "line",
  "glint",
  "on-glint",
  "good",
  "warning",
  "danger",
  "payload",
  "rocket-body",
  "debris",
  "unknown",
] as const;
const VARIABLES = COLOUR_NAMES.map((name) => `--color-${name}`);

export type ColourName = (typeof COLOUR_NAMES)[number];
export type Colours = Record<ColourName, string>;

/** The theme as hex strings, for what takes no class name. Only `edge` and `line` have alpha. */
export function useColours(): Colours {
  const values = useCSSVariable(VARIABLES);
  return Object.fromEntries(COLOUR_NAMES.map((name, index) => [name, values[index]])) as Colours;
}

export function useColour(name: ColourName): string {
  return useCSSVariable(`--color-${name}`) as string;
}
