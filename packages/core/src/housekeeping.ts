import type { Context } from "./context";

export async function deleteExpiredRows(_context: Context): Promise<void> {}
