import type { Context } from "./context";

export async function estimateDecays(_context: Context): Promise<void> {}
