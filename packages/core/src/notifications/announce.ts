import type { Context } from "../context";

export async function announceEvents(_context: Context): Promise<void> {}
