import type { Context } from "../context";

export async function importNews(_context: Context): Promise<void> {}
