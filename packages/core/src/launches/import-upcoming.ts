import type { Context } from "../context";

export async function importUpcomingLaunches(_context: Context): Promise<void> {}
