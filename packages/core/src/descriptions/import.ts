import type { Context } from "../context";

export async function importDescriptions(_context: Context): Promise<void> {}
