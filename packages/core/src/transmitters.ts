import type { Context } from "./context";

export async function importTransmitters(_context: Context): Promise<void> {}
