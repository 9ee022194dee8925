import type { Context } from "../context";

export async function importLaunchSchedule(_context: Context): Promise<void> {}
