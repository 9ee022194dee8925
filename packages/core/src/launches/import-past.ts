import type { Context } from "../context";

export async function importPastLaunches(_context: Context): Promise<void> {}
