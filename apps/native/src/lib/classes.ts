import { extendTailwindMerge } from "tailwind-merge";

/** Joins class names; of two that clash, the later wins. `font-medium` is a family here. */
export const twMerge = extendTailwindMerge({ override: { theme: { "font-weight": [] } } });
